import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { Row } from '@/components/primitives/Stack';
import { space } from '@/components/theme/tokens';
import { ItemLine } from '@/components/verification/ItemLine';
import { expiresSoon } from '@/helpers/rules/licences';
import { takesFile } from '@/helpers/rules/packets';
import {
  formatItemName,
  formatItemReason,
  formatOwnItemDetail,
  formatSendAction,
} from '@/helpers/wording/packets';
import { useNow } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { useSheet } from '@/hooks/sheet';
import { useRecheckNpi, useRemoveLicence } from '@/hooks/verification';
import { identityKinds, lookedUpKinds } from '@/types/packets';
import type { OwnItem } from '@/types/verification';
import { DocumentSheet } from './DocumentSheet';
import { PhotoSheet } from './PhotoSheet';

function RemoveLicence({ item }: { item: OwnItem }): ReactNode {
  const removeLicence = useRemoveLicence();
  const { confirm, report } = useFeedback();
  const name = formatItemName(item);
  async function remove(): Promise<void> {
    const isMeant =
      item.status === 'missing' ||
      (await confirm({
        title: `Remove your ${name}?`,
        message: 'Its document is deleted. You need one verified, current licence to apply.',
        confirmLabel: 'Remove licence',
        isDestructive: true,
      }));
    if (isMeant)
      report(await removeLicence({ params: { id: item.id }, shown: item }), 'Licence removed');
  }
  return (
    <Button
      kind="link"
      label="Remove"
      spokenLabel={`Remove ${name}`}
      onPress={remove}
      needsConnection
    />
  );
}

function RejectedLookupActions({ item }: { item: OwnItem }): ReactNode {
  const go = useGo();
  const recheck = useRecheckNpi();
  const { report } = useFeedback();
  return (
    <>
      <Button
        kind="link"
        label={item.kind === 'npi' ? 'Edit name or NPI' : 'Correct a mistyped NPI'}
        onPress={() => go.to('Profile')}
      />
      {item.kind === 'npi' && (
        <Button
          kind="link"
          label="Check again"
          onPress={async () => report(await recheck({}), 'Asking the registry again')}
          needsConnection
        />
      )}
    </>
  );
}

/** An item on the radiologist's own checklist, with what they can do about it. */
export function OwnItemLine({ item, canRemove }: { item: OwnItem; canRemove: boolean }): ReactNode {
  const go = useGo();
  const now = useNow();
  const sending = useSheet<true>();
  const { licenceState: state, expiresOn } = item;
  const name = formatItemName(item);
  const action = formatSendAction(item);
  const file = item.submittedFile ?? item.file;
  const isPhoto = identityKinds.includes(item.kind);
  const isRunningOut =
    state && expiresOn && !item.queuedAt && expiresSoon({ state, expiresOn }, now);
  const isLookupRejected = lookedUpKinds.includes(item.kind) && item.status === 'rejected';
  const SendSheet = isPhoto ? PhotoSheet : DocumentSheet;

  return (
    <ItemLine item={item} detail={formatOwnItemDetail(item)}>
      <Notice
        tone={item.status === 'pending' ? 'warning' : 'danger'}
        message={formatItemReason(item)}
      />
      <Notice tone="warning" message={isRunningOut && 'Expires soon. Send the renewed licence.'} />
      {(takesFile(item) || file || isLookupRejected) && (
        <Row wraps gap="lg" style={{ rowGap: 0, marginVertical: -space.sm }}>
          {takesFile(item) && (
            <Button
              kind="link"
              icon={isPhoto ? 'camera' : 'upload'}
              label={action}
              spokenLabel={`${action}: ${name}`}
              onPress={() => sending.open(true)}
            />
          )}
          {file && (
            <Button
              kind="link"
              icon="eye"
              label="View"
              spokenLabel={`View ${name}`}
              onPress={() => go.to('File', { id: file.fileRef })}
            />
          )}
          {canRemove && <RemoveLicence item={item} />}
          {isLookupRejected && <RejectedLookupActions item={item} />}
        </Row>
      )}
      {sending.subject && <SendSheet item={item} sheet={sending} />}
    </ItemLine>
  );
}
