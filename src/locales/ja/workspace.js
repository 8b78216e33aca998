export default {
  menu: 'メニュー',
  tabs: {board: '命式', notes: 'メモ'},
};
