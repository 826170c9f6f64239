import type { ReactNode } from 'react';
import { formatMoment } from '@/helpers/format/dates';
import type { Instant } from '@/types/fields';
import { Text } from '../primitives/Text';

export function ChangedDetails({ at }: { at: Instant | null }): ReactNode {
  if (!at) return null;
  return (
    <Text variant="small" weight={600} color="warning">
      Bank details changed {formatMoment(at)}
    </Text>
  );
}
