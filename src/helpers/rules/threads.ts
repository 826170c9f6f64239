interface Numbered {
  sequence: number;
}

/** Joins what is known of a thread with what has arrived, each entry once, newest first. */
export function mergeEntries<Entry extends Numbered>(known: Entry[], arrived: Entry[]): Entry[] {
  const bySequence = new Map([...known, ...arrived].map((entry) => [entry.sequence, entry]));
  return [...bySequence.values()].sort((a, b) => b.sequence - a.sequence);
}

/** The cursor that fetches the newest entries missing from the middle of a thread, if any are. */
export function cursorOfGap(entries: Numbered[]): number | undefined {
  return entries.find(({ sequence }, index) => {
    const older = entries[index + 1];
    return older !== undefined && older.sequence !== sequence - 1;
  })?.sequence;
}
