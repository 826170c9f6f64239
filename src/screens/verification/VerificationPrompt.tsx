import type { ReactNode } from 'react';
import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { useAccount } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';

const prompts = {
  incomplete: {
    icon: 'shield',
    title: 'Get verified to apply',
    detail: 'Verify once. Your packet then goes with every application.',
  },
  pending: {
    icon: 'clock',
    title: 'Your packet is in review',
    detail: 'We will tell you as soon as you can apply.',
  },
  lapsed: {
    icon: 'alert-circle',
    title: 'Your licence has expired',
    detail: 'Send the renewed licence to apply again.',
  },
} as const;

/** Leads to the checklist. It draws nothing once the packet is verified. */
export function VerificationPrompt(): ReactNode {
  const go = useGo();
  const status = useAccount().radiologist?.packetStatus;
  if (!status || status === 'verified') return null;
  return (
    <Card isTinted>
      <ListRow {...prompts[status]} onPress={() => go.to('Verification')} />
    </Card>
  );
}
