import type { BankFile } from '@/types/bank';
import type { Day } from '@/types/fields';
import { formatDay } from '../format/dates';
import { formatCount } from '../format/money';

export function lateFileWarning({ effectiveOn }: BankFile, today: Day): string | undefined {
  if (effectiveOn >= today) return undefined;
  return `This file is dated ${formatDay(effectiveOn, today)}, which has passed. If the bank already has it, sending it again pays everyone twice. If not, void it and make another, since the bank may refuse the date.`;
}

/** For a void file that the bank turned out to have taken. */
export function takenWarning({ name, doubtfulCount }: BankFile): string {
  const taken = `The bank answered on ${name}, so it took that file although it was voided.`;
  if (doubtfulCount === 0) return taken;
  return `${taken} ${formatCount(doubtfulCount, 'more payout')} in it may have been paid, and will go into no other file until you say what the bank did.`;
}

/** For a later file that holds the same payouts. */
export function repeatWarning({
  repeatedCount,
  downloadedAt,
  voidedAt,
}: BankFile): string | undefined {
  if (repeatedCount === 0 || voidedAt) return undefined;
  const step = downloadedAt
    ? 'If you have not sent this one, void it. If you have, ask the bank to stop it.'
    : 'Void this one and make another.';
  return `This file repeats ${formatCount(repeatedCount, 'payout')} from a void file that the bank took. ${step}`;
}
