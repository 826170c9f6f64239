/** AsyncStorage is localStorage here, which a browser may refuse. */
export function readAtOnce(key: string): string | null | undefined {
  try {
    return localStorage.getItem(key);
  } catch {
    return undefined;
  }
}
