export default {
  terms: {
    title: 'Terms of use',
    introduction:
      "These terms apply between you and the publisher named on Yohashira's page in the App Store or Google Play. By using the app you agree to them.",
    sections: {
      license: {
        title: 'Using the app',
        body: 'You may use Yohashira for study and for professional work, and may give or sell the reports you make to your clients. You may not resell the app, or redistribute its texts as a collection of their own. The terms of the store you got it from also apply.',
      },
      plans: {
        title: 'Free plan and Pro',
        body: 'The free plan holds up to {{limit}} clients and has no time limit. Yohashira Pro is a subscription that removes the client limit and unlocks the features listed on the purchase screen.',
      },
      payment: {
        title: 'Payment and renewal',
        body: 'The price and period are shown before you buy. Payment is charged to your App Store or Google Play account when you confirm. The subscription renews automatically, and you are charged for each new period, until you cancel. The store tells you of a price change before it applies.',
      },
      cancellation: {
        title: 'Cancelling and refunds',
        body: 'Cancel at any time with Manage subscription in Settings. To avoid the next charge, cancel at least 24 hours before the period ends. Pro stays active until the end of the period you paid for. Deleting the app does not cancel the subscription. The store handles refunds under its own policy.',
      },
      lapse: {
        title: 'When Pro ends',
        body: 'Every record stays readable and editable. Paid features lock, including backup and CSV export, and you cannot add a client while you have {{limit}} or more. Pro also pauses when the store has been unreachable for some days, and resumes once the subscription is verified.',
      },
      records: {
        title: 'Your records',
        body: "What you enter is yours. You are responsible for handling your clients' personal information lawfully, including any consent you need. Records exist only on your phone, so the publisher cannot recover them if you lose the phone or delete the app.",
      },
      readings: {
        title: 'Readings',
        body: 'Readings are interpretive material. They are not guarantees, and not a substitute for medical, legal or investment advice. Results may differ from those of other schools. You are responsible for the advice that you give.',
      },
      liability: {
        title: 'Liability',
        body: 'The publisher does not promise that the app is free of errors or always available. Except in cases of intent or gross negligence, the publisher is liable only for ordinary, direct loss. Nothing here limits the rights that consumer law gives you.',
      },
      contact: {
        title: 'Changes and contact',
        body: "Changes to these terms arrive with an app update and appear on this page. For questions, use the support contact on the app's store page.",
      },
    },
  },
  privacy: {
    title: 'Privacy policy',
    introduction:
      'Client records stay on this phone. Yohashira has no account, no ads and no advertising trackers. It uses the network only for the subscription and for crash reports.',
    sections: {
      records: {
        title: 'What stays on this phone',
        body: "Client names, birth details, addresses, notes, reading history, drill results and settings are stored only on this phone, and are left out of its automatic cloud backup. The app's publisher cannot see them.",
      },
      exports: {
        title: 'What you export',
        body: 'A report, backup or CSV file leaves the phone only when you export it, and goes only where you send it. These files hold personal information and are not encrypted, so keep them with care.',
      },
      subscription: {
        title: 'Subscription',
        body: 'To sell and verify the subscription, the app exchanges the purchase state and an anonymous ID with the App Store (Apple) or Google Play (Google). The ID is a random value made on first launch, and contains nothing about you or your clients. The store keeps it with your purchase and handles payment under its own privacy policy. The app never sees your payment details.',
      },
      crashReports: {
        title: 'Crash reports',
        body: "When the app fails, it sends a report to Firebase Crashlytics, a Google service, so that the fault can be fixed. A report carries:\n\n• the places in the program where it failed (stack frames)\n• the anonymous ID, and Firebase's installation and session IDs\n• the time, and the versions of the app and the operating system\n• the device model and its technical state, such as processor, memory and disk figures\n• whether the device is rooted or jailbroken\n• for a crash in the system or a native component, its technical description\n\nThe app removes the text of its own error messages first. A report never carries client details or notes. When you are offline it waits on the phone. Google may process it outside your country, including in the United States.",
      },
      deletion: {
        title: 'Deleting your data',
        body: 'Deleting a client also deletes their notes and history. Deleting the app deletes every record and the anonymous ID from this phone. Files you exported stay where you sent them. Apple and Google keep purchase records and crash reports for the periods set in their own policies.',
      },
      contact: {
        title: 'Changes and contact',
        body: "Changes to this policy arrive with an app update and appear on this page. For questions or requests about your data, use the support contact on the app's store page.",
      },
    },
  },
};
