export default {title: 'Learn'};
