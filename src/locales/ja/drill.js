export default {title: 'ドリル'};
