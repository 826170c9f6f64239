import type { ReactNode } from 'react';
import { AmountHeading, type Standing } from '@/components/billing/AmountHeading';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { FactLine } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { Row, Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { makeLocalFile, saveLocalFile } from '@/helpers/device/localFiles';
import { formatDay, formatMoment } from '@/helpers/format/dates';
import { formatCount } from '@/helpers/format/money';
import { useToday } from '@/hooks/account';
import { useDownloadBankFile, useVoidBankFile } from '@/hooks/bank';
import type { BankFile } from '@/types/bank';

function standingOf({ voidedAt, downloadedAt, returnedCount }: BankFile): Standing {
  if (voidedAt) return { label: 'Void' };
  if (returnedCount > 0) return { label: `${returnedCount} returned`, tone: 'danger' };
  return downloadedAt
    ? { label: 'Downloaded', tone: 'accent', icon: 'check' }
    : { label: 'Not downloaded', tone: 'warning' };
}

export function BankFileCard({ file }: { file: BankFile }): ReactNode {
  const today = useToday();
  const { confirm, report } = useFeedback();
  const downloadFile = useDownloadBankFile();
  const voidFile = useVoidBankFile();
  const params = { id: file.id };

  async function download(): Promise<void> {
    const outcome = await downloadFile({ params });
    report(outcome, 'Send this file to the bank once only');
    const { data } = outcome;
    if (data)
      await saveLocalFile(makeLocalFile(data.name, data.content, 'application/octet-stream'));
  }

  async function voidIt(): Promise<void> {
    const isSure = await confirm({
      title: 'Void this file?',
      message:
        'Its payouts go into the next file. Do this only if the bank rejected the whole file or never got it. Otherwise they are paid twice.',
      confirmLabel: 'Void file',
      isDestructive: true,
    });
    if (isSure)
      report(await voidFile({ params, shown: file }), 'File voided, payouts scheduled again');
  }

  return (
    <Card testID="bank file">
      <Stack gap="xs">
        <AmountHeading cents={file.totalCents} standing={standingOf(file)} />
        <Text weight={600}>
          {formatCount(file.payoutCount, 'payout')} for {formatDay(file.effectiveOn, today)}
        </Text>
        <FactLine icon="file" text={file.name} />
        <FactLine icon="calendar" text={`Made ${formatMoment(file.createdAt)}`} />
      </Stack>
      {!file.voidedAt && (
        <Row>
          {file.canBeVoided && (
            <Button
              kind="danger"
              label="Void"
              spokenLabel={`Void ${file.name}`}
              onPress={voidIt}
              needsConnection
            />
          )}
          <Button
            grows
            kind={file.downloadedAt ? 'secondary' : 'primary'}
            icon="download"
            label="Download"
            spokenLabel={`Download ${file.name}`}
            onPress={download}
            needsConnection
          />
        </Row>
      )}
    </Card>
  );
}
