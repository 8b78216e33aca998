export default {
  terms: {title: 'Terms of use'},
  privacy: {title: 'Privacy policy'},
};
