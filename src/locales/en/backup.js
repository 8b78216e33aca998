export default {title: 'Backup and restore'};
