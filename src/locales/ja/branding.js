export default {title: '屋号とロゴ'};
