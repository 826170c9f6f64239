import type { ReactNode } from 'react';
import { OfferTerms } from '@/components/hiring/OfferTerms';
import { StandingBadge } from '@/components/hiring/StandingBadge';
import { JobCard } from '@/components/jobs/JobCard';
import { PayCard } from '@/components/jobs/PayCard';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { Row } from '@/components/primitives/Stack';
import { formatRate } from '@/helpers/format/money';
import { useToday } from '@/hooks/account';
import { useAcceptOffer, useApplication, useDeclineOffer } from '@/hooks/hiring';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import type { Offer } from '@/types/offers';

function Answers({ offer }: { offer: Offer }): ReactNode {
  const { confirm, report } = useFeedback();
  const acceptOffer = useAcceptOffer();
  const declineOffer = useDeclineOffer();
  const params = { id: offer.id };

  async function accept(): Promise<void> {
    const message = `You will be paid ${formatRate(offer.rateCents, offer.rateUnit)}. Next, you both sign the agreement.`;
    if (await confirm({ title: 'Accept this offer?', message, confirmLabel: 'Accept' }))
      report(await acceptOffer({ params }), 'You accepted the offer');
  }

  async function decline(): Promise<void> {
    const question = {
      title: 'Decline this offer?',
      message: 'The facility can send you another.',
      confirmLabel: 'Decline offer',
      isDestructive: true,
    };
    if (await confirm(question))
      report(await declineOffer({ params, body: {} }), 'You declined the offer');
  }

  return (
    <Row>
      <Button kind="secondary" label="Decline" onPress={decline} needsConnection />
      <Button grows label="Accept offer" onPress={accept} needsConnection />
    </Row>
  );
}

export default function OwnApplicationScreen({ route }: ScreenProps<'Application'>): ReactNode {
  const go = useGo();
  const today = useToday();
  const remote = useApplication({ params: { id: route.params.id } });
  if (!remote.data) return <PendingScreen title="Application" onBack={go.back} remote={remote} />;
  const { offer, job } = remote.data;
  return (
    <Screen
      title="Application"
      onBack={go.back}
      onRefresh={remote.refresh}
      footer={offer?.status === 'sent' && <Answers offer={offer} />}
    >
      <Row>
        <StandingBadge application={remote.data} reader="radiologist" />
      </Row>
      {offer && (
        <Section title={`Offer from ${job.facilityName}`}>
          <PayCard work={offer} />
          <OfferTerms offer={offer} today={today} />
        </Section>
      )}
      <Section title="The job">
        <JobCard job={job} today={today} onPress={() => go.to('Job', { id: job.id })} />
      </Section>
    </Screen>
  );
}
