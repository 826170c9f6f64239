import { useState, type ReactNode } from 'react';
import { Rate } from '@/components/jobs/Rate';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { FactLine } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { Row, Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { formatCount } from '@/helpers/format/money';
import { advertChanges, suspensionChanges } from '@/helpers/wording/recordChanges';
import { useReinstate, useSuspend, useTakeDown } from '@/hooks/moderation';
import type { ModeratedFacility, ModeratedPosting } from '@/types/moderation';
import { JobAttachment } from '../postings/JobAttachment';
import { ReasonedAction } from './ReasonedAction';

const shownAtFirst = 240;

function Description({ text }: { text: string }): ReactNode {
  const [isCut, setIsCut] = useState(text.length > shownAtFirst);
  return (
    <>
      <Text variant="small" color="muted">
        {isCut ? `${text.slice(0, shownAtFirst)}…` : text}
      </Text>
      {isCut && <Button kind="link" label="Read all" onPress={() => setIsCut(false)} />}
    </>
  );
}

export function PostingCard({ posting }: { posting: ModeratedPosting }): ReactNode {
  const takeDown = useTakeDown();
  const { id, title, facilityName, descriptionText } = posting;
  return (
    <Card gap="sm">
      <Row spreads wraps>
        <Rate pay={posting} />
        <ReasonedAction
          record={posting}
          describe={advertChanges}
          verb="Take down"
          subject={title}
          consequence="The posting closes for good, its open offers are withdrawn, and its applicants are told."
          success="Posting taken down"
          act={(input) => takeDown({ params: { id }, ...input })}
        />
      </Row>
      <Text variant="heading">{title}</Text>
      <FactLine icon="briefcase" text={facilityName} />
      {descriptionText ? <Description text={descriptionText} /> : null}
      <JobAttachment job={posting} />
    </Card>
  );
}

export function FacilityCard({ facility }: { facility: ModeratedFacility }): ReactNode {
  const suspend = useSuspend();
  const reinstate = useReinstate();
  const { report } = useFeedback();
  const { id, name, city, state, billingEmail, openPostings, suspensionReason } = facility;
  return (
    <Card gap="sm">
      <Row spreads gap="md">
        <Text variant="heading">{name}</Text>
        {suspensionReason ? (
          <Button
            kind="secondary"
            label="Reinstate"
            spokenLabel={`Reinstate: ${name}`}
            needsConnection
            onPress={async () =>
              report(await reinstate({ params: { id }, shown: facility }), 'Suspension lifted')
            }
          />
        ) : (
          <ReasonedAction
            record={facility}
            describe={suspensionChanges}
            verb="Suspend"
            subject={name}
            consequence="Its open postings close, and it cannot publish, send offers or messages, or open documents. Timesheets and invoices go on."
            success="Facility suspended"
            act={(input) => suspend({ params: { id }, ...input })}
          />
        )}
      </Row>
      <Stack gap="xs">
        <FactLine icon="map-pin" text={`${city}, ${state}`} />
        <FactLine icon="mail" text={billingEmail} />
        <FactLine icon="clipboard" text={formatCount(openPostings, 'open posting')} />
      </Stack>
      <Notice tone="danger" message={suspensionReason && `Suspended: ${suspensionReason}`} />
    </Card>
  );
}
