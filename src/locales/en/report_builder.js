export default {title: 'Report builder'};
