export default {
  title: 'ドリル',
  card: {
    description: '命式の読み方を、解説つきの四択で練習します。',
    start: 'まずは1問',
    streak: '連続{{dayCount}}日',
    accuracy: '正答率 {{percent}}%',
    loadFailed: '成績を読み込めませんでした',
  },
};
