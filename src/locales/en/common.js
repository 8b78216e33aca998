export default {
  appName: 'Yohashira',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  retry: 'Retry',
  save: 'Save',
  today: 'Today',
  loading: 'Loading',
  select: 'Select',
  notSelected: 'None',
  clearSearch: 'Clear search',
  noMatches: {
    title: 'No matches',
    message: 'Try a shorter or different word.',
    showAll: 'Show all',
  },
  exportDestination: {
    title: 'Export to',
    share: 'Share',
    save: 'Save to device',
  },
  discard: {
    title: 'Discard changes?',
    message: 'What you entered will not be saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  saveFailed:
    "Couldn't save. What you entered is still here. Check the free space on this phone and try again.",
  deleteFailed: {
    title: "Couldn't delete",
    message: 'The record is unchanged. Please try again.',
  },
  unsavedChanges:
    'Some changes are not saved yet. Check the free space on this phone and retry before closing the app.',
  loadFailed: {
    title: "Couldn't open your records",
    message:
      'Nothing has been changed or deleted. If retrying does not help, restart the phone.',
  },
  reloadFailed: {
    title: "Couldn't open the restored records",
    message:
      'The backup has been restored and has replaced your earlier records. If retrying does not help, restart the phone.',
  },
  unsupportedDate: {
    title: "Check this phone's date",
    message:
      "It is set to {{date}}, and Yohashira's calendar covers 1900 to 2100. Correct the date in the phone's settings, then come back. Your records are safe.",
  },
};
