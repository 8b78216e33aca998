export default {
  productName: 'Yohashira Pro',
  upgrade: 'Upgrade',
  lockedTab: '{{name}}, locked',
  checking: 'Checking your subscription…',
  checkFailed: "Couldn't verify subscription",
  restoring: 'Restoring…',
  paywall: {
    tagline: 'Everything for a professional practice',
    clientLimitReached: 'Subscribe to add more clients',
    loadingPrice: 'Loading the price',
    storeUnavailable:
      "Couldn't reach the store. Check your connection and that you are signed in to it.",
    prices: {
      day_one: '{{price}} / day',
      day_other: '{{price}} / {{count}} days',
      week_one: '{{price}} / week',
      week_other: '{{price}} / {{count}} weeks',
      month_one: '{{price}} / month',
      month_other: '{{price}} / {{count}} months',
      year_one: '{{price}} / year',
      year_other: '{{price}} / {{count}} years',
    },
    renewal:
      'Renews automatically. Cancel any time.\nThe free plan works without subscribing.',
    subscribe: 'Subscribe',
    purchasing: 'Purchasing…',
    restore: 'Restore',
    terms: 'Terms',
    privacy: 'Privacy',
    success: 'Yohashira Pro is now active',
  },
  outcomes: {
    pending:
      'Your purchase is waiting for approval or payment. Pro unlocks as soon as the store confirms it.',
    cancelled: 'Cancelled. You have not been charged.',
    restored: 'Your subscription is restored.',
    nothingToRestore:
      'Nothing to restore. Check that you are signed in to the store account you subscribed with.',
    failed:
      "The store couldn't finish that. Your records are unchanged. Try again, or restore if you have already paid.",
  },
  settings: {
    title: 'Subscription',
    upgrade: 'Upgrade to Pro',
    restore: 'Restore purchases',
    manage: 'Manage subscription',
    manageFailed: "Couldn't open the store. Try again from the store app.",
  },
  statuses: {
    free: {
      title: 'Free plan',
      description:
        'Add up to {{limit}} clients. Every saved record stays readable and editable.',
    },
    pro: {
      title: 'Yohashira Pro',
      description: 'Active. Every feature is unlocked.',
    },
    unverified: {
      title: 'Pro is paused',
      description:
        'Go online to verify your subscription. Every record stays readable and editable.',
    },
  },
  groups: {
    clients: {
      title: 'Unlimited clients',
      description: 'The free plan holds {{limit}}',
    },
    readings: {
      title: 'Every reading',
      description: '12 topics, monthly fortune, marriage and name analysis',
    },
    comparison: {
      title: 'Two charts and timing',
      description: 'Compatibility, Compare, annual timeline',
    },
    reports: {
      title: 'Reports with your name',
      description: 'A4 PDF with your logo, or plain text',
    },
    data: {
      title: 'Backup and CSV',
      description: 'Move to a new phone with everything',
    },
  },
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
