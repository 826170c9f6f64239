/** Lower-case words with single spaces: "Work (Professional) (RVU)" is "work professional rvu". */
export function wordsOf(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z\d\u00c0-\u1fff\u3040-\ud7ff]+/g, ' ')
    .trim();
}

/** Empty, or one of the ways in which exports and people write that. */
export function saysNothing(text: string): boolean {
  return /^([-–—]*|n\/?a|null|none|nan)$/i.test(text);
}

export const saysYes = (text: string): boolean => /^(y|yes|t|true|x|1(\.0+)?|✓|✔)$/i.test(text);
export const saysNo = (text: string): boolean => /^(n|no|f|false|0(\.0+)?)$/i.test(text);

/** A 53-bit hash, by which texts are compared without being kept. */
export function fingerprint(text: string): number {
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ code, 0x85ebca6b);
  }
  return (high >>> 11) * 2 ** 32 + (low >>> 0);
}

/** Gives each text as it was first spelled among those with the same key. */
export function firstSpellings(keyOf: (text: string) => string): (text: string) => string {
  const spellings = new Map<string, string>();
  return (text) => {
    const key = keyOf(text);
    if (!spellings.has(key)) spellings.set(key, text);
    return spellings.get(key) ?? text;
  };
}
