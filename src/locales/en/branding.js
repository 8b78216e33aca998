export default {
  title: 'Business name and logo',
  sectionTitle: 'Reports',
  purpose: 'Printed at the top of every report',
  businessName: 'Business name',
  businessNamePlaceholder: 'Optional',
  preview: {
    title: 'Report header',
    hint: 'Changes are saved as you make them, and apply to every report.',
    clientName: "Client's name",
  },
  logo: {
    title: 'Logo',
    pick: 'Choose a logo',
    replace: 'Replace the logo',
    remove: 'Remove the logo',
    hint: 'A PNG or JPEG with a white or transparent background prints best. The app keeps its own copy.',
  },
  removal: {
    title: 'Remove the logo?',
    message: 'The original stays in your photos.',
    done: 'Logo removed',
  },
  errors: {
    pickFailed:
      "Couldn't open that image. Nothing has changed. Try again, or choose another one.",
    unsupportedFormat:
      "That kind of image can't be used. Nothing has changed. Choose a PNG or JPEG.",
    tooLarge:
      'That image is too large. Nothing has changed. Choose one under 3 MB.',
    writeFailed:
      "Couldn't save the logo. Nothing has changed. Check the free space on this phone and try again.",
    unreadable: "Couldn't read the saved logo. Choose it again, or remove it.",
  },
};
