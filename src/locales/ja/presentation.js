export default {
  start: '対面モード',
  active: '対面モードで表示中',
  end: '対面モードを終了',
  endShort: '終了',
  backBlocked: '戻るには、対面モードを終了してください',
  confirmation: {
    title: '対面モードを終了しますか？',
    message:
      '鑑定士用の画面に戻ります。端末が鑑定士の手もとに戻ってから終了してください。',
  },
  noPartner: {
    title: 'お相手が未選択です',
    message: '相性をみるには、対面モードを終了して\nお相手を選んでください。',
  },
  crashMessage: '端末を鑑定士にお渡しください。保存済みの記録は残っています。',
};
