/** Why a whole file is not read, in words for its user. */
export class Refusal extends Error {}

export const askForTable = 'Save or export the table as CSV or XLSX, or paste its cells.';

export function damaged(): Refusal {
  return new Refusal('This workbook is damaged or incomplete. Save it again as XLSX or CSV.');
}
