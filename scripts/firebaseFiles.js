import { existsSync } from 'node:fs';

const inProject = (name) =>
  existsSync(new URL(`../${name}`, import.meta.url)) ? `./${name}` : undefined;

/**
 * Each platform's Firebase file, if it has one. Git ignores them, so EAS has them only as file
 * variables, which hold a path.
 */
export function firebaseFiles() {
  return {
    ios: process.env.GOOGLE_SERVICES_PLIST || inProject('GoogleService-Info.plist'),
    android: process.env.GOOGLE_SERVICES_JSON || inProject('google-services.json'),
  };
}
