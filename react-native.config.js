import { existsSync } from 'node:fs';

// As in app.config.js. Native Firebase code fails at launch without these files.
const hasFirebase = ['GoogleService-Info.plist', 'google-services.json'].every((file) =>
  existsSync(new URL(file, import.meta.url)),
);
const unlinked = { platforms: { ios: null, android: null } };

export default {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
