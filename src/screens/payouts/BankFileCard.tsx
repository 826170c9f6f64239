import type { ReactNode } from 'react';
import { AmountHeading, type Standing } from '@/components/billing/AmountHeading';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { FactLine } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { Row, Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { makeLocalFile, saveLocalFile } from '@/helpers/device/localFiles';
import { formatDay, formatMoment } from '@/helpers/format/dates';
import { formatCount } from '@/helpers/format/money';
import { lateFileWarning, repeatWarning, takenWarning } from '@/helpers/wording/bankFiles';
import { useToday } from '@/hooks/account';
import { useDownloadBankFile, useVoidBankFile } from '@/hooks/bank';
import type { BankFile } from '@/types/bank';

function standingOf({ voidedAt, foundTakenAt, downloadedAt, returnedCount }: BankFile): Standing {
  if (foundTakenAt) return { label: 'Void, but taken', tone: 'warning' };
  if (voidedAt) return { label: 'Void' };
  if (returnedCount > 0) return { label: `${returnedCount} returned`, tone: 'danger' };
  return downloadedAt
    ? { label: 'Downloaded', tone: 'accent', icon: 'check' }
    : { label: 'Not downloaded', tone: 'warning' };
}

interface Props {
  file: BankFile;
  /** Leads to who is in it. */
  onOpen?: () => void;
}

export function BankFileCard({ file, onOpen }: Props): ReactNode {
  const today = useToday();
  const { confirm, report } = useFeedback();
  const downloadFile = useDownloadBankFile();
  const voidFile = useVoidBankFile();
  const params = { id: file.id };

  async function download(): Promise<void> {
    const message = lateFileWarning(file, today);
    const question = { title: 'Its date has passed', confirmLabel: 'Download anyway' };
    if (message && !(await confirm({ ...question, message }))) return;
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
        {onOpen && (
          <Row>
            <Button
              kind="link"
              label="See who is in it"
              spokenLabel={`See who is in it: ${file.name}`}
              onPress={onOpen}
            />
          </Row>
        )}
      </Stack>
      <Notice
        tone="warning"
        message={file.doubtfulCount > 0 ? takenWarning(file) : repeatWarning(file)}
      />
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
          {file.repeatedCount === 0 && (
            <Button
              grows
              kind={file.downloadedAt ? 'secondary' : 'primary'}
              icon="download"
              label="Download"
              spokenLabel={`Download ${file.name}`}
              onPress={download}
              needsConnection
            />
          )}
        </Row>
      )}
    </Card>
  );
}
