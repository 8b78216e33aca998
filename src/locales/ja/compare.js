export default {title: '比較'};
