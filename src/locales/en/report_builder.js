export default {
  title: 'Report builder',
  fileName: 'Reading',
  sectionsTitle: 'Sections for {{name}}',
  partner: 'With {{name}}',
  changePartner: 'Change partner',
  notesArePrivate:
    'Your notes are private. They print only when you tick this.',
  noSections: 'Tick at least one section.',
  unavailable: {
    allTopicsOmitted: {
      message: 'Every topic is left out.',
      action: 'Choose topics',
    },
    noOtherClient: {
      message: 'This needs a second client.',
      action: 'Add a partner',
    },
    noPartner: {message: 'No partner is chosen yet.', action: 'Choose partner'},
    missingStrokes: {
      message: 'A character of the name has no stroke count.',
      action: 'Enter strokes',
    },
    noNotes: {message: 'There are no notes yet.', action: 'Write a note'},
  },
  wordingTitle: 'Make it your own',
  wordingFooter:
    'The message and topic edits are saved with this client, and are in your backups.',
  message: {
    title: 'Personal message',
    editorTitle: 'Message',
    empty: 'Add a few words of your own',
    included: 'Included in this report',
    placeholder: 'Thank you for coming in today…',
    hint: "It appears only in this client's report. Leave it empty for no message.",
  },
  topics: {
    title: 'Edit topics',
    unedited: 'Rewrite or leave out any topic',
    summary: '{{rewrittenCount}} rewritten, {{omittedCount}} left out',
    instructions:
      "Tap a topic to rewrite it, or untick it to leave it out. Only this client's report changes.",
    include: 'Include {{title}}',
    rewritten: 'Rewritten',
    omitted: 'Left out',
  },
  topicEditor: {
    title: 'Rewrite topic',
    headline: 'Headline',
    body: 'Reading',
    original: 'Original for the current chart',
    omitted: 'This topic is left out. Tick it in the list to print it.',
    reset: {
      action: 'Reset to the original',
      title: 'Delete your wording?',
      message:
        'The topic goes back to the original text. This cannot be undone.',
      done: 'Original restored',
    },
  },
  review: {
    message:
      'The chart has changed since you edited {{topicCount}} of the topics. Check that your edits still fit.',
    action: 'Review',
    topic: 'Needs another look',
    keep: 'Keep as is',
    editor:
      'The chart has changed since you wrote this. Compare it with the original below, then save.',
  },
  preview: {
    title: 'Preview',
    loading: 'Laying out the pages…',
    page: 'Page {{pageNumber}} of {{pageCount}}',
    failed: "Couldn't show the preview",
  },
  export: {pdf: 'Export PDF', text: 'Export text'},
  saved: 'Report saved',
  openBranding: 'Logo settings',
  errors: {
    failed:
      "Couldn't export the report. Nothing is lost. Check the free space on this phone and try again.",
    timedOut:
      'Making the PDF took too long. Nothing is lost. Try again, or tick fewer sections.',
    logoUnreadable:
      "Couldn't read your logo. Choose it again or remove it, then try again.",
    viewFailed:
      "The pages couldn't be drawn here. You can still export the report.",
  },
};
