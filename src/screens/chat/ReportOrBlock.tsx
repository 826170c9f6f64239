import { type ReactNode } from 'react';
import { Button, IconButton } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { useBlock, useFileReport, useUnblock } from '@/hooks/reports';
import { useSheet } from '@/hooks/sheet';
import type { Conversation } from '@/types/chat';
import { newReport } from '@/types/reports';
import { ReasonSheet } from '../reasons/ReasonSheet';

interface Props {
  conversation: Conversation;
}

export function UnblockButton({ conversation: { id, withName } }: Props): ReactNode {
  const unblock = useUnblock();
  const { report } = useFeedback();
  return (
    <Button
      kind="link"
      label="Unblock"
      spokenLabel={`Unblock ${withName}`}
      needsConnection
      onPress={async () => report(await unblock({ params: { id } }), 'Unblocked')}
    />
  );
}

export function ReportOrBlock({ conversation }: Props): ReactNode {
  const { id, withName, hasBlocked } = conversation;
  const { confirm, report } = useFeedback();
  const block = useBlock();
  const fileReport = useFileReport();
  const reporting = useSheet<true>();

  async function askToBlock(): Promise<void> {
    const isSure = await confirm({
      title: `Block ${withName}?`,
      message:
        'Neither side can send messages, about this job or any other, until you unblock them. They see that messages are stopped. Applications, offers and agreements go on.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isSure) report(await block({ params: { id } }), 'Blocked');
  }

  return (
    <>
      <IconButton icon="flag" label={`Report ${withName}`} onPress={() => reporting.open(true)} />
      {!hasBlocked && (
        <IconButton icon="slash" label={`Block ${withName}`} onPress={() => void askToBlock()} />
      )}
      {reporting.subject && (
        <ReasonSheet
          sheet={reporting}
          title={`Report ${withName}`}
          message="The operator reads this conversation up to now, with its files, and tells you what they decide. The other side hears of it only if it is upheld."
          rule={newReport.shape.reason}
          hint="Only the operator reads this."
          confirmLabel="Send report"
          success="Report sent to the operator"
          send={(reason) => fileReport({ params: { id }, body: { reason } })}
        />
      )}
    </>
  );
}
