import type { ReactNode } from 'react';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { Section } from '@/components/primitives/Section';
import { Text } from '@/components/primitives/Text';
import { Toggle } from '@/components/primitives/Toggle';
import { useIsOnline } from '@/hooks/connection';
import { useIdentityShares, useSetIdentityShare } from '@/hooks/verification';
import type { IdentityShare } from '@/types/verification';

export function IdentitySharing(): ReactNode {
  const facilities = useIdentityShares({}).data?.facilities ?? [];
  const setShare = useSetIdentityShare();
  const isOnline = useIsOnline();
  const { report } = useFeedback();
  async function share({ id, name }: IdentityShare, isShared: boolean): Promise<void> {
    report(
      await setShare({ params: { id }, body: { isShared } }),
      isShared ? `Shared with ${name}` : `No longer shared with ${name}`,
    );
  }
  return (
    <Section title="Who sees your ID and selfie">
      <Card>
        <Text variant="small" color="muted">
          Facilities see only that they are verified. Once you have signed with a facility, you can
          share them here for its credentialing.
        </Text>
        {facilities.map((facility) => (
          <Toggle
            key={facility.id}
            label={facility.name}
            value={facility.isShared}
            isDisabled={!isOnline}
            onChange={(isShared) => void share(facility, isShared)}
          />
        ))}
      </Card>
    </Section>
  );
}
