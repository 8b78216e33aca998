export default {
  terms: {title: '利用規約'},
  privacy: {title: 'プライバシーポリシー'},
};
