export default {title: 'Calculation settings'};
