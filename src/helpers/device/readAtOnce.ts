/** What AsyncStorage holds under a key, without waiting. Undefined where that cannot be known. */
export function readAtOnce(_key: string): string | null | undefined {
  return undefined;
}
