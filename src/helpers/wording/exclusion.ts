export interface Excludable {
  radiologistName: string;
  isExcluded?: boolean;
}

/** The warning for some agreements or entries. It is empty if none is an excluded radiologist's. */
export function formatExclusion(records: Excludable[]): string {
  const names = records.flatMap((record) => (record.isExcluded ? record.radiologistName : []));
  return [...new Set(names)].map((name) => `${name} matches the federal exclusion list.`).join(' ');
}
