export default {title: '学ぶ'};
