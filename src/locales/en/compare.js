export default {title: 'Compare'};
