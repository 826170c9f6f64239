/**
 * Direction marks, optional hyphens and spaces of no width. The two joiners are not among them,
 * since they shape emoji and the letters of several scripts.
 */
const invisibleMarks = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;
/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const controls = /(?![\t\n\r])[\p{Cc}\p{Cs}]/gu;

/** Pasted text as its writer saw it. Word has codes of its own for hyphens, breaks and bullets. */
export function visibleText(pasted: string): string {
  const storable = pasted
    .replaceAll('\u001e', '-')
    .replace(/[\v\f\u0085]/g, '\n')
    .replace(/[\uf0a7\uf0b7]/g, '•')
    .replace(controls, '');
  // Replies pass through the same fields, and a stored name of marks alone must not become missing.
  return storable.replace(invisibleMarks, '').trim() || storable.trim();
}

/** For an address, number or file name, in which no unseen character has a place. */
export function withoutMarks(pasted: string): string {
  return visibleText(pasted)
    .replace(/\p{Cf}/gu, '')
    .trim();
}
