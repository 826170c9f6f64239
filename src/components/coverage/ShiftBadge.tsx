import type { ComponentProps, ReactNode } from 'react';
import type { ShiftStatus } from '@/helpers/rules/coverageShifts';
import { shiftStatusLabels } from '@/helpers/wording/coverage';
import { Badge } from '../primitives/Badge';

export const shiftLooks = {
  open: { tone: 'warning', icon: 'alert-circle' },
  offered: { tone: 'neutral', icon: 'send' },
  hired: { tone: 'accent', icon: 'check' },
} as const satisfies Record<ShiftStatus, Omit<ComponentProps<typeof Badge>, 'label'>>;

export function ShiftBadge({
  status,
  count = 1,
}: {
  status: ShiftStatus;
  count?: number;
}): ReactNode {
  const label = shiftStatusLabels[status];
  return (
    <Badge {...shiftLooks[status]} label={count > 1 ? `${count} ${label.toLowerCase()}` : label} />
  );
}
