import { existsSync } from 'node:fs';

const iosFile = './GoogleService-Info.plist';
const androidFile = './google-services.json';

/** The stores' name for the app, and the Expo project that its push tokens belong to. */
function withIdentity(config) {
  const appId = process.env.APP_ID;
  const projectId = process.env.EAS_PROJECT_ID;
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: appId || config.ios.bundleIdentifier },
    android: { ...config.android, package: appId || config.android.package },
    extra: { ...config.extra, ...(projectId && { eas: { projectId } }) },
  };
}

/** Ties the app to its server's domain, for passkeys and links. Both need HTTPS. */
function withDomain(config) {
  const { protocol, hostname } = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost');
  if (protocol !== 'https:') return config;
  return {
    ...config,
    ios: {
      ...config.ios,
      associatedDomains: [`webcredentials:${hostname}`, `applinks:${hostname}`],
    },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: hostname }],
        },
      ],
    },
  };
}

/** Firebase's plugins fail without its files. react-native.config.js unlinks it in that case. */
function withFirebase(config) {
  if (!existsSync(iosFile) || !existsSync(androidFile)) return config;
  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: iosFile },
    android: { ...config.android, googleServicesFile: androidFile },
    extra: { ...config.extra, hasFirebase: true },
    plugins: [
      ...config.plugins,
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ],
  };
}

export default ({ config }) => withFirebase(withDomain(withIdentity(config)));
