import type { ReactNode } from 'react';
import { ApplicantCard } from '@/components/hiring/Applicant';
import { OfferTerms } from '@/components/hiring/OfferTerms';
import { CostPanel } from '@/components/jobs/CostPanel';
import { Button } from '@/components/primitives/Button';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { applicationTransitions } from '@/helpers/rules/hiringStates';
import { allows } from '@/helpers/rules/transitions';
import { useToday } from '@/hooks/account';
import { useApplication } from '@/hooks/hiring';
import { useGo, type ScreenProps } from '@/hooks/navigation';

export default function ApplicantScreen({ route }: ScreenProps<'Application'>): ReactNode {
  const go = useGo();
  const today = useToday();
  const { id } = route.params;
  const remote = useApplication({ params: { id } });
  if (!remote.data) return <PendingScreen title="Applicant" onBack={go.back} remote={remote} />;
  const { offer, job, status } = remote.data;
  const canOffer = job.status === 'open' && allows(applicationTransitions.offer, status);
  return (
    <Screen
      title="Applicant"
      onBack={go.back}
      onRefresh={remote.refresh}
      footer={
        canOffer && <Button label="Make an offer" onPress={() => go.to('SendOffer', { id })} />
      }
    >
      <ApplicantCard application={remote.data} />
      {offer && (
        <Section title="Your offer">
          <OfferTerms offer={offer} today={today} />
          <CostPanel {...offer} schedule={offer} />
        </Section>
      )}
    </Screen>
  );
}
