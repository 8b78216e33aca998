export default {
  productName: 'Yohashira Pro',
  upgrade: 'Upgrade',
  lockedTab: '{{name}}, locked',
  checking: 'Checking your subscription…',
  checkFailed: "Couldn't verify subscription",
  features: {
    unlimitedClients: {
      title: 'Room for every client',
      description: 'The free plan holds {{limit}} clients. Pro has no limit.',
    },
    topics: {
      title: 'Read all 12 topics',
      description:
        'Go beyond basic character with 11 more readings, each with its basis in the chart.',
    },
    monthly: {
      title: 'Find the right month',
      description:
        'See the next 12 months for work, money and love, with the reason for each score.',
    },
    marriage: {
      title: 'See when bonds move',
      description:
        'Read the spouse profile, and the years in the next 30 when bonds are likely to move.',
    },
    name: {
      title: 'Read the name too',
      description:
        'Get the five grids, their meanings and the three talents, checked against the chart.',
    },
    compatibility: {
      title: 'Read two people together',
      description:
        'See the combinations and clashes between two clients, with a summary.',
    },
    compare: {
      title: 'Two charts side by side',
      description:
        'See every relation between two charts, drawn as lines and listed.',
    },
    annualTimeline: {
      title: 'Follow each year',
      description:
        "Scroll through a lifetime by age, with each year's pillar and ten god.",
    },
    report: {
      title: 'Reports with your name',
      description:
        'Choose the sections and export an A4 PDF with your logo, or plain text.',
    },
    backup: {
      title: 'Keep a safe copy',
      description: 'Export every client, note and reading as one backup file.',
    },
    restore: {
      title: 'Move to a new phone',
      description:
        'Bring back every client, note and reading from a backup file.',
    },
    csvExport: {
      title: 'Your clients in a spreadsheet',
      description: 'Export the client list as a CSV file.',
    },
    csvImport: {
      title: 'Bring your client list',
      description: 'Add many clients at once from a CSV file.',
    },
  },
};
