import { firebaseFiles } from './scripts/firebaseFiles.js';

// Native Firebase code fails at launch without its file, so such a platform does not link it.
const without = Object.entries(firebaseFiles()).filter(([, file]) => !file);
const firebase = { platforms: Object.fromEntries(without.map(([platform]) => [platform, null])) };

export default {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
