import type { ReactNode } from 'react';
import { ApplicantSummary } from '@/components/hiring/Applicant';
import { OfferDifferences } from '@/components/hiring/OfferDifferences';
import { OfferHistory } from '@/components/hiring/OfferHistory';
import { OfferTerms } from '@/components/hiring/OfferTerms';
import { CostPanel } from '@/components/jobs/CostPanel';
import { Rate } from '@/components/jobs/Rate';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { Row } from '@/components/primitives/Stack';
import { formatMoney } from '@/helpers/format/money';
import {
  can,
  hasMoreDays,
  liveOffer,
  standingOffer,
  whyNoOffer,
} from '@/helpers/rules/applications';
import { offerFeeCents } from '@/helpers/rules/offers';
import { slotsWanted, workOn } from '@/helpers/rules/openDays';
import { useToday } from '@/hooks/account';
import { useApplication, useRejectApplicant, useWithdrawOffer } from '@/hooks/hiring';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import type { ApplicationDetail } from '@/types/applications';
import { agreementToSign, LinksCard, SignButton } from './ApplicationParts';

function Decisions({ application }: { application: ApplicationDetail }): ReactNode {
  const go = useGo();
  const { confirm, report } = useFeedback();
  const rejectApplicant = useRejectApplicant();
  const withdrawOffer = useWithdrawOffer();
  const { id, radiologist } = application;
  const live = liveOffer(application);

  async function reject(): Promise<void> {
    const question = {
      title: 'Decline this applicant?',
      message: `We tell ${radiologist.fullName}. ${application.isHired ? 'The days that you have already agreed stand.' : 'You can no longer see their packet or offer them this job.'}`,
      confirmLabel: 'Decline applicant',
      isDestructive: true,
    };
    if (await confirm(question))
      report(await rejectApplicant({ params: { id }, shown: application }), 'Applicant declined');
  }

  async function withdraw(offerId: string): Promise<void> {
    const question = {
      title: 'Withdraw this offer?',
      message: 'It costs nothing, and you can send another later.',
      confirmLabel: 'Withdraw offer',
      isDestructive: true,
    };
    if (await confirm(question))
      report(
        await withdrawOffer({ params: { id: offerId }, shown: application }),
        'You withdrew the offer',
      );
  }

  return (
    <Row>
      <Button
        kind="secondary"
        label={live ? 'Withdraw' : 'Decline'}
        onPress={() => (live ? withdraw(live.id) : reject())}
        needsConnection
      />
      <Button
        grows
        label={live ? 'Revise offer' : 'Make an offer'}
        isDisabled={whyNoOffer(application) !== null}
        onPress={() => go.to('SendOffer', { id })}
      />
    </Row>
  );
}

export default function ApplicantScreen({ route }: ScreenProps<'Application'>): ReactNode {
  const go = useGo();
  const today = useToday();
  const remote = useApplication({ params: { id: route.params.id } });
  const application = remote.data;
  if (!application) return <PendingScreen title="Applicant" onBack={go.back} remote={remote} />;
  const { job, offers, hasFreeReplacement } = application;
  const offer = offers.find(({ id }) => id === standingOffer(application)?.id);
  const isUndecided = can('reject', application);
  const wanted = workOn(job, slotsWanted(job, application, application.hires, today));
  const unsignedId = agreementToSign(application, 'facility');

  return (
    <Screen
      title="Applicant"
      onBack={go.back}
      onRefresh={remote.refresh}
      aside={
        offer ? (
          <CostPanel {...offer} modalities={job.modalities} schedule={offer} />
        ) : (
          isUndecided && (
            <Section title="At the posted rate">
              <CostPanel
                {...(wanted ?? job)}
                schedule={wanted}
                feeCents={offerFeeCents(job.rateCents, hasFreeReplacement)}
              />
            </Section>
          )
        )
      }
      footer={
        isUndecided ? (
          <Decisions application={application} />
        ) : unsignedId ? (
          <SignButton agreementId={unsignedId} />
        ) : (
          hasMoreDays(application, today) && (
            <Button
              kind="secondary"
              label="Offer more days"
              onPress={() => go.to('SendOffer', { id: application.id })}
            />
          )
        )
      }
    >
      <Card testID="applicant">
        <ApplicantSummary application={application} caption={job.title} today={today} />
      </Card>
      <Notice tone="warning" message={isUndecided && whyNoOffer(application)} />
      <Notice
        icon="gift"
        message={
          isUndecided &&
          hasFreeReplacement &&
          `Under your guarantee, the next placement for this job carries a fee of ${formatMoney(0)}.`
        }
      />
      <LinksCard application={application} reader="facility" />
      {offer && (
        <Section title="Your offer">
          <Card testID="offer">
            <Rate pay={{ ...offer, modalities: job.modalities }} today={today} />
            <OfferDifferences offer={offer} job={job} today={today} />
            <OfferTerms offer={offer} today={today} />
          </Card>
        </Section>
      )}
      <OfferHistory
        application={application}
        exceptId={offer?.id}
        reader="facility"
        today={today}
      />
    </Screen>
  );
}
