export default {title: 'バックアップと復元'};
