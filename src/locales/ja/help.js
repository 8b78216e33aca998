export default {title: '計算方法'};
