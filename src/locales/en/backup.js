export default {
  title: 'Backup and restore',
  sectionTitle: 'Your records',
  lastBackup: 'Last backup: {{date}}',
  neverBackedUp: 'Never backed up',
  pleaseWait: 'Please wait until this has finished',
  unchanged: 'Your records are unchanged.',
  showClients: 'Show clients',
  states: {
    never: 'Records are kept only on this phone.',
    changed: 'There have been changes since then.',
    current: 'Nothing has changed since then.',
  },
  reminder: {
    overdue:
      'Your last backup is more than {{dayCount}} days old, and records have changed since.',
    never:
      'You have kept records for more than {{dayCount}} days without a backup.',
    action: 'Back up',
  },
  export: {
    title: 'Back up',
    description:
      'One file holds every client, note and reading, with your settings and logo.',
    action: 'Export backup',
    privacy:
      'The file has no password. Keep it somewhere private, away from this phone.',
    destination: 'Only “Save to device” updates the date of your last backup.',
    progress: 'Creating the backup',
    completed: 'Backup exported.',
    unknown:
      'This phone does not report whether a shared file arrived, so the date of your last backup is unchanged. Check the destination, or use “Save to device”.',
    omitted_one:
      "{{count}} record couldn't be read and was left out. It is still kept on this phone.",
    omitted_other:
      "{{count}} records couldn't be read and were left out. They are still kept on this phone.",
  },
  restore: {
    title: 'Restore',
    description:
      'Replace everything on this phone with a backup. You see what it holds before anything changes.',
    action: 'Choose backup file',
    progress: 'Checking the backup',
  },
  review: {
    title: 'Restore this backup?',
    description:
      'It replaces every record on this phone. The two are not merged.',
    createdAt: 'When this backup was made',
    columns: {current: 'This phone', backup: 'Backup'},
    rows: {
      client: 'Clients',
      note: 'Notes',
      historyEntry: 'Readings',
      logo: 'Logo',
    },
    rowLabel: '{{label}}: this phone {{currentValue}}, backup {{backupValue}}',
    present: 'Yes',
    absent: 'None',
    fewer: '{{lostCount}} fewer',
    changesLost:
      'This phone has changes that are in no backup. To keep them, cancel and export a backup first.',
    action: 'Replace all data',
  },
  confirmation: {
    title: 'Replace all data?',
    message:
      'The backup of {{createdAt}} replaces every record on this phone. This cannot be undone.',
    confirm: 'Replace',
  },
  restoring: {
    title: 'Restoring',
    message:
      'Keep the app open. Your current records stay until the whole backup is in place.',
    progress: 'Writing the records',
  },
  restored: {
    title: 'Backup restored',
    message_one: 'This phone now has {{number}} client.',
    message_other: 'This phone now has {{number}} clients.',
  },
  location: '{{type}} #{{number}}',
  recordTypes: {
    client: 'client',
    note: 'note',
    historyEntry: 'reading',
    nameOverride: 'stroke count',
    nameForm: 'character form',
    reportMessage: 'personal message',
    topicEdit: 'topic edit',
    drillStat: 'drill result',
    settings: 'settings',
  },
  errors: {
    notZip:
      'This is not a zip file. Choose a file whose name starts with “Yohashira_backup”.',
    damagedZip:
      'This zip file is incomplete or damaged. Download or copy it again.',
    encrypted:
      'This zip file has a password. Choose the backup as it was exported.',
    unsafePath:
      'This zip file contains an unsafe file path, so it was not opened. Choose the backup as it was exported.',
    missingDatabase:
      'This zip file holds no Yohashira backup. Choose another file.',
    multipleBackups:
      'This zip file holds more than one backup. Choose a single backup.',
    tooLarge:
      'This file holds more than {{limit}} MB, which is too much for a backup. Choose another file.',
    invalidJson:
      "The data in this backup is damaged and can't be read. Choose another backup.",
    otherVersion:
      'This backup is from another version of Yohashira. Update the app and try again.',
    invalidRecord:
      'This backup holds an invalid record ({{location}}). Choose another backup.',
    duplicateRecord:
      'This backup holds the same record twice ({{location}}). Choose another backup.',
    orphanedRecord:
      'This backup holds a record without its client ({{location}}). Choose another backup.',
    unreadableFile:
      "Couldn't open the file. If it is in cloud storage, download it to this phone and try again.",
    diskFull:
      "Couldn't write to this phone, which seems to be full. Free some space and try again.",
    tooLargeToExport:
      'A backup can hold {{limit}} MB, and your records are larger, so none was made. Export long notes as reports, remove them and try again.',
    exportFailed:
      "Couldn't export the backup. Check the free space and try again, or choose another destination.",
  },
};
