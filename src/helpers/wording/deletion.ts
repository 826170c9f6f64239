import type { DeletionEffects } from '@/types/me';
import { formatCount } from '../format/money';

/** What deleting an account does to others, for the screen and for its last question alike. */
export function deletionWarnings(effects: DeletionEffects): string[] {
  const { agreementsEnded, agreementsCancelled, isLastMember, isLastOperator } = effects;
  return [
    isLastOperator &&
      'You are the only operator. Nobody could review documents, settle cases or make payouts until another is added with the “operator add” command on the server.',
    isLastMember &&
      'You are the last member of your team. Its postings close and its offers are withdrawn. Its invoices are still due.',
    agreementsEnded > 0 &&
      `This ends ${formatCount(agreementsEnded, 'signed agreement')} today, and the other side is told. Work already logged is still billed and paid.`,
    agreementsCancelled > 0 &&
      `This cancels ${formatCount(agreementsCancelled, 'agreement')} not yet signed by both sides.`,
  ].filter((warning) => warning !== false);
}
