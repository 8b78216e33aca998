const {existsSync} = require('node:fs');
const {join} = require('node:path');

const hasFirebasePlist = existsSync(
  join(__dirname, 'ios', 'GoogleService-Info.plist'),
);

// Crashlytics's symbol upload phase fails the iOS build when the plist is missing.
module.exports = {
  dependencies: hasFirebasePlist
    ? {}
    : {
        '@react-native-firebase/crashlytics': {
          platforms: {ios: {scriptPhases: []}},
        },
      },
};
