export default {
  title: "Couldn't show this screen",
  message:
    'Your records and autosaved notes are kept. If you were filling in a form, please enter it again.',
  unsavedMessage:
    'Your records are kept, but the text below is not saved. Press and hold it to copy it before you go back.',
  returnToStart: 'Back to the start',
  hint: 'If this keeps happening, restart the app.',
  discard: {
    title: 'Have you copied the text?',
    message: 'The unsaved text is removed when you go back.',
  },
};
