export default {title: '鑑定書を作成'};
