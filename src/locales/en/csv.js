export default {title: 'Import from CSV'};
