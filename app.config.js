import { withPlugins } from 'expo/config-plugins.js';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { firebaseFiles } from './scripts/firebaseFiles.js';

const { claimedAddresses } = requireTypeScript('./src/types/claimedAddresses.ts', import.meta.url);

const isRelease = () => (process.env.EAS_BUILD_PROFILE || 'development') !== 'development';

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

/** Android's patterns cannot match one segment, so an address with an id claims all that starts so. */
function androidPaths() {
  const starts = new Set(claimedAddresses.map((address) => address.replace(/:id.*/, '')));
  return [...starts].map((path) => (path.endsWith('/') ? { pathPrefix: path } : { path }));
}

/** Ties the app to its server's domain, for passkeys and links. Both need HTTPS. */
function withDomain(config) {
  const server = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  if (server?.protocol !== 'https:') {
    if (!isRelease()) return config;
    throw new Error(
      "Set EXPO_PUBLIC_SERVER_URL to the server's https:// address. Without it this build could never connect.",
    );
  }
  const host = server.hostname;
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`webcredentials:${host}`, `applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: androidPaths().map((path) => ({ scheme: 'https', host, ...path })),
        },
      ],
    },
  };
}

/** Firebase's plugins change both projects, and fail on one that has no file. */
function withFirebaseOn(config, platforms) {
  const before = { ios: { ...config.mods?.ios }, android: { ...config.mods?.android } };
  const changed = withPlugins(config, [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
  ]);
  for (const platform of platforms) before[platform] = changed.mods[platform];
  return { ...changed, mods: before };
}

/** For each platform that has its file. react-native.config.js unlinks it from the other. */
function withFirebase(config) {
  const files = firebaseFiles();
  const platforms = Object.keys(files).filter((platform) => files[platform]);
  const building = process.env.EAS_BUILD_PLATFORM;
  if (isRelease() && building && !files[building]) {
    const lost = building === 'android' ? 'push or crash reports' : 'crash reports';
    console.warn(`With no Firebase file, this build has no ${lost}. See docs/phone.md.`);
  }
  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: files.ios },
    android: { ...config.android, googleServicesFile: files.android },
    extra: { ...config.extra, firebasePlatforms: platforms },
    plugins: [...config.plugins, ...(platforms.length > 0 ? [[withFirebaseOn, platforms]] : [])],
  };
}

function withIosBuild(config) {
  // Built with the iOS 27 SDK, an app without scenes is stopped at launch.
  const ios = { enableSceneSupport: true };
  if (config.ios.googleServicesFile) ios.useFrameworks = 'dynamic';
  return { ...config, plugins: [...config.plugins, ['expo-build-properties', { ios }]] };
}

export default ({ config }) => withIosBuild(withFirebase(withDomain(withIdentity(config))));
