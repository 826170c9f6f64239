import { withoutMarks } from '@/types/visibleText';

/** Reads "8", "7.5", "7,5", "1,000" or "8 hours". Null for an empty field, NaN for anything else. */
export function readTypedNumber(typed: string): number | null {
  const text = withoutMarks(typed).replace(
    /(?<=\d)\s*(h|hrs?|hours?|reads?|w?rvus?|studies|shifts?|days?|weeks?|years?|openings?)$/i,
    '',
  );
  if (text === '') return null;
  if (/^[1-9]\d{0,2}([, ]\d{3})+(\.\d{1,2})?$/.test(text)) return Number(text.replace(/[, ]/g, ''));
  return /^(\d+|\d*[.,]\d{1,2})$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}
