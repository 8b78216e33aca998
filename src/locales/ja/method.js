export default {title: '計算方法の設定'};
