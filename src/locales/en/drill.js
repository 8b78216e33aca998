export default {
  title: 'Drill',
  card: {
    description: 'Quick questions on real charts, each answer explained.',
    start: 'Try a question',
    streak: '{{dayCount}}-day streak',
    accuracy: '{{percent}}% correct',
    loadFailed: "Couldn't load your results",
  },
};
