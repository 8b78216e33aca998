export default {title: 'Drill'};
