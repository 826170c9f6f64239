import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { Toggle } from '@/components/primitives/Toggle';
import { shareLabel } from '@/helpers/device/links';
import { serverUrl } from '@/helpers/device/serverUrl';
import { sharedAddressOf } from '@/helpers/format/jobLink';
import { useIsOnline } from '@/hooks/connection';
import { useEditPosting } from '@/hooks/postings';
import type { Posting } from '@/types/postings';
import { useShareJob } from './ShareButton';

export function ShareSheet({
  posting,
  onClose,
}: {
  posting: Posting;
  onClose: () => void;
}): ReactNode {
  const isOnline = useIsOnline();
  const editPosting = useEditPosting();
  const share = useShareJob(posting);
  const [problem, setProblem] = useState<string>();

  async function setPublic(isPublic: boolean): Promise<void> {
    const { error } = await editPosting({ params: { id: posting.id }, body: { isPublic } });
    setProblem(error?.message);
  }

  return (
    <Sheet
      title="Share this job"
      onClose={onClose}
      footer={<Button icon="link" label={shareLabel} onPress={() => share().then(onClose)} />}
    >
      <Toggle
        label="Public page"
        hint="Anyone, and search engines, can read the job and its exact rate while it is open. An attached file stays private."
        value={posting.isPublic}
        onChange={(isPublic) => void setPublic(isPublic)}
        isDisabled={!isOnline}
      />
      <Notice tone="danger" message={problem} />
      <Card gap="xs" isTinted>
        <Text variant="small" weight={500} selectable testID="link to the job">
          {serverUrl + sharedAddressOf(posting)}
        </Text>
        <Text variant="small" color="muted">
          {posting.isPublic
            ? 'Opens without an account.'
            : 'Opens for radiologists once they sign in.'}
        </Text>
      </Card>
    </Sheet>
  );
}
