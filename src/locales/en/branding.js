export default {title: 'Business name and logo'};
