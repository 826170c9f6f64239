import * as SecureStore from 'expo-secure-store';

const key = 'session-token';
let cached: string | null | undefined;

export async function readToken(): Promise<string | null> {
  if (cached === undefined) cached = await SecureStore.getItemAsync(key);
  return cached;
}

export async function storeToken(token: string | null): Promise<void> {
  cached = token;
  await (token ? SecureStore.setItemAsync(key, token) : SecureStore.deleteItemAsync(key));
}
