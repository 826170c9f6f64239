import type { FailedJob } from '@/types/failedJobs';

const titles: Record<string, string> = {
  'agreement pdf': "An agreement's PDF was not made",
  'announce exclusion': 'An exclusion was not acted on',
  'check NPI': 'An NPI was not checked',
  'delete file': 'An erased file is still in storage',
  'payment reminder': 'A payment reminder was not mailed',
  'mail to a billing contact': 'A void, credit or refund was not mailed',
  'invoice mail': 'An invoice was not mailed',
  'invoice PDF': "An invoice's PDF was not made",
  'mail invitation': 'An invitation was not mailed',
  'mail notice': 'A notice was not mailed',
  'mail to a kept payee': 'A payout notice was not mailed',
  'push notice': 'A push was not sent',
  'screen packets': 'Exclusion checks did not run',
};

export function formatFailure({ name }: Pick<FailedJob, 'name'>): string {
  return titles[name] ?? `A task failed: ${name}`;
}
