export default {title: 'Calculation method'};
