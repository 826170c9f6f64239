import type { ReactNode } from 'react';
import { PacketBadge } from '@/components/hiring/PacketBadge';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Row, Stack } from '@/components/primitives/Stack';
import { EmptyState } from '@/components/primitives/States';
import { Text } from '@/components/primitives/Text';
import { ChecklistCards } from '@/components/verification/ChecklistCards';
import { ItemLine } from '@/components/verification/ItemLine';
import { saveLabel } from '@/helpers/device/localFiles';
import { formatPacketItemDetail, notCredentialing } from '@/helpers/wording/packets';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { savePacket, useApplicantPacket } from '@/hooks/verification';
import { FileRow } from '../files/FileRow';

export default function PacketScreen({ route }: ScreenProps<'Packet'>): ReactNode {
  const go = useGo();
  const { report } = useFeedback();
  const remote = useApplicantPacket({ params: { id: route.params.id } });
  const header = { title: 'Packet', onBack: go.back };
  if (remote.failure?.status === 403) {
    return (
      <Screen {...header}>
        <EmptyState icon="lock" title="This packet is closed" message={remote.failure.message} />
      </Screen>
    );
  }
  if (!remote.data || remote.failure?.status === 404)
    return <PendingScreen {...header} remote={remote} />;
  const { fullName, npi, status, items } = remote.data;
  return (
    <Screen
      {...header}
      onRefresh={remote.refresh}
      footer={
        <Button
          icon="download"
          label={`${saveLabel} all as a ZIP`}
          needsConnection
          onPress={async () =>
            report(await savePacket(route.params.id, fullName), 'Packet downloaded')
          }
        />
      }
    >
      <Card testID="packet summary">
        <Stack gap="none">
          <Row spreads align="flex-start">
            <Text variant="heading">{fullName}</Text>
            <PacketBadge status={status} />
          </Row>
          <Text color="muted" selectable>
            NPI {npi}
          </Text>
        </Stack>
        <Notice message={notCredentialing} />
      </Card>
      <ChecklistCards
        items={items}
        renderItem={(item) => (
          <ItemLine item={item} detail={formatPacketItemDetail(item)}>
            {item.file && <FileRow file={item.file} />}
          </ItemLine>
        )}
      />
    </Screen>
  );
}
