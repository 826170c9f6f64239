import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import type { DraftState } from '@/helpers/client/draftKeeper';

const looks: Partial<Record<DraftState['status'], { icon: IconName; label: string }>> = {
  saving: { icon: 'more-horizontal', label: 'Saving' },
  saved: { icon: 'check', label: 'Draft saved' },
  onDevice: { icon: 'cloud-off', label: 'Saved on this device' },
  conflict: { icon: 'cloud-off', label: 'Saved on this device' },
  unsaved: { icon: 'alert-circle', label: 'Not saved' },
};

export function SaveStatus({ status }: Pick<DraftState, 'status'>): ReactNode {
  const look = looks[status];
  const color = status === 'unsaved' ? 'danger' : 'muted';
  return (
    look && (
      <Row gap="xs">
        <Icon name={look.icon} size={14} color={color} />
        <Text variant="small" color={color}>
          {look.label}
        </Text>
      </Row>
    )
  );
}
