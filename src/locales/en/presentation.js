export default {
  start: 'Presentation mode',
  active: 'Presentation mode is on',
  end: 'End presentation mode',
  endShort: 'End',
  backBlocked: 'End presentation mode to go back',
  confirmation: {
    title: 'End presentation mode?',
    message:
      "The practitioner's screens will be shown again. Please hand the phone back first.",
  },
  noPartner: {
    title: 'No partner chosen',
    message:
      'To read compatibility, end presentation mode and choose a partner.',
  },
  crashMessage:
    'Please hand the phone back to your practitioner. Saved records are kept.',
};
