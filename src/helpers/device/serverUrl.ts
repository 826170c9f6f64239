/** Set EXPO_PUBLIC_SERVER_URL when building the phone app. The default suits a simulator. */
export const serverUrl: string = (
  process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000'
).replace(/\/$/, '');
