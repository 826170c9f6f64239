import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatItemName, itemStatusLabels } from '@/helpers/wording/packets';
import type { ItemKind, ItemStatus } from '@/types/packets';
import type { PacketItem } from '@/types/verification';
import { Badge } from '../primitives/Badge';
import { Icon, type IconName } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import type { Tone } from '../theme/tokens';

export const itemIcons: Record<ItemKind, IconName> = {
  id: 'credit-card',
  selfieMatch: 'user',
  npi: 'hash',
  exclusion: 'shield',
  licence: 'map-pin',
  board: 'award',
  cv: 'file-text',
  malpractice: 'umbrella',
};

const statusTones: Record<ItemStatus, Tone> = {
  missing: 'neutral',
  pending: 'warning',
  verified: 'accent',
  rejected: 'danger',
  expired: 'danger',
};

interface Props {
  item: PacketItem;
  detail?: string;
  /** Notices and actions, set in under the name. */
  children?: ReactNode;
}

/** One item of a packet, with its status. */
export function ItemLine({ item, detail, children }: Props): ReactNode {
  const name = formatItemName(item);
  return (
    <Row role="group" aria-label={name} gap="md" align="flex-start">
      <View style={styles.icon}>
        <Icon name={itemIcons[item.kind]} color="accent" />
      </View>
      <Stack gap="sm" grows>
        <Stack gap="xs">
          <Row wraps spreads align="flex-start">
            <Text weight={600}>{name}</Text>
            <Badge
              label={itemStatusLabels[item.status]}
              tone={statusTones[item.status]}
              icon={item.status === 'verified' ? 'check' : undefined}
            />
          </Row>
          {detail ? (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          ) : null}
        </Stack>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 } });
