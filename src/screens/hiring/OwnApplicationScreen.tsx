import type { ReactNode } from 'react';
import { OfferDifferences } from '@/components/hiring/OfferDifferences';
import { OfferHistory } from '@/components/hiring/OfferHistory';
import { OfferTerms } from '@/components/hiring/OfferTerms';
import { StandingBadge } from '@/components/hiring/StandingBadge';
import { LicenceBadge } from '@/components/jobs/JobBadges';
import { JobCard } from '@/components/jobs/JobCard';
import { PayCard } from '@/components/jobs/PayCard';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Fact, FactLine } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { Row, Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { formatOverlap, formatPaymentOrder } from '@/helpers/format/offer';
import { can, hasMoreDays, liveOffer, standingOffer } from '@/helpers/rules/applications';
import { formatAppliedDays } from '@/helpers/wording/offerDays';
import { formatWithoutOffer } from '@/helpers/wording/standing';
import { useToday } from '@/hooks/account';
import { useApplication, useWithdrawApplication } from '@/hooks/hiring';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import type { ApplicationDetail, SentOffer } from '@/types/applications';
import { takenDown } from '@/types/postings';
import { agreementToSign, LinksCard, SignButton } from './ApplicationParts';
import { InvitationButton, InvitedJob } from './Invitation';
import { OfferAnswers } from './OfferAnswers';
import { PendingApplication } from './PendingApplication';

interface Props {
  application: ApplicationDetail;
}

function ReceivedOffer({ application, offer }: Props & { offer: SentOffer }): ReactNode {
  const today = useToday();
  const { job, overlaps, radiologist } = application;
  const isBlocked = offer.status === 'sent' && radiologist.packetStatus !== 'verified';
  return (
    <Stack gap="md" testID="offer">
      <Stack gap="none">
        <Text variant="title" level={2}>
          {job.title}
        </Text>
        <Text color="muted">{job.facilityName}</Text>
      </Stack>
      <Row wraps>
        <StandingBadge application={application} reader="radiologist" />
      </Row>
      <PayCard work={{ ...offer, modalities: job.modalities }} />
      <OfferDifferences offer={offer} job={job} today={today} />
      <Notice
        tone="danger"
        message={isBlocked && 'Your packet is no longer verified. Finish verification to accept.'}
      />
      {overlaps.map((overlap) => (
        <Notice key={overlap.agreementId} tone="warning" message={formatOverlap(overlap, today)} />
      ))}
      <Card>
        <OfferTerms offer={offer} today={today} />
        {offer.rateUnit !== 'salary' && (
          <Fact icon="dollar-sign" text="How you are paid" detail={formatPaymentOrder(offer)} />
        )}
      </Card>
    </Stack>
  );
}

function WithdrawButton({ application }: Props): ReactNode {
  const { confirm, report } = useFeedback();
  const withdrawApplication = useWithdrawApplication();
  async function withdraw(): Promise<void> {
    const question = {
      title: 'Withdraw your application?',
      message: `${liveOffer(application) ? 'This also declines the offer. ' : ''}${application.isHired ? 'The days that you have already agreed stand.' : 'The facility can no longer see your packet.'} You can apply again while the job is open.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    };
    if (await confirm(question)) {
      report(
        await withdrawApplication({ params: { id: application.id }, shown: application }),
        'You withdrew your application',
      );
    }
  }
  return (
    <Button
      kind="link"
      icon="x-circle"
      label="Withdraw application"
      onPress={withdraw}
      needsConnection
    />
  );
}

export default function OwnApplicationScreen({ route }: ScreenProps<'Application'>): ReactNode {
  const go = useGo();
  const today = useToday();
  const remote = useApplication({ params: { id: route.params.id } });
  const application = remote.data;
  if (!application) return <PendingApplication id={route.params.id} remote={remote} />;
  const { job, offers, note, radiologist, isJobTakenDown, invitedTo } = application;
  const offer = offers.find(({ id }) => id === standingOffer(application)?.id);
  const unsignedId = agreementToSign(application, 'radiologist');
  const appliedDays = formatAppliedDays(application, today);
  const openJob = (): void => go.to('Job', { id: job.id });

  function mainAction(current: ApplicationDetail): ReactNode {
    if (offer?.status === 'sent') return <OfferAnswers application={current} offer={offer} />;
    if (unsignedId) return <SignButton agreementId={unsignedId} />;
    if (invitedTo) return <InvitationButton job={invitedTo} />;
    if (current.status === 'accepted')
      return (
        hasMoreDays(current, today) && (
          <Button kind="secondary" label="Apply for more days" onPress={openJob} />
        )
      );
    return can('applyAgain', current) && <Button label="Apply again" onPress={openJob} />;
  }

  const postedJob = (
    <JobCard
      job={job}
      today={today}
      badges={<LicenceBadge standing={radiologist} job={job} />}
      onPress={isJobTakenDown ? undefined : openJob}
    />
  );

  return (
    <Screen
      title={offer ? 'Your offer' : 'Application'}
      onBack={go.back}
      onRefresh={remote.refresh}
      footer={mainAction(application)}
      aside={
        <>
          <LinksCard application={application} reader="radiologist" />
          {offer && <Section title="The job as posted">{postedJob}</Section>}
          {note !== '' && (
            <Section title="Your note">
              <Card>
                <Text>{note}</Text>
              </Card>
            </Section>
          )}
          {can('withdraw', application) && <WithdrawButton application={application} />}
        </>
      }
    >
      <Notice tone="warning" message={isJobTakenDown && takenDown.message} />
      {offer ? (
        <ReceivedOffer application={application} offer={offer} />
      ) : (
        <>
          <Card gap="sm">
            <Row wraps>
              <StandingBadge application={application} reader="radiologist" />
            </Row>
            <Text>{formatWithoutOffer(application)}</Text>
            {appliedDays && <FactLine icon="calendar" text={appliedDays} />}
          </Card>
          {invitedTo && <InvitedJob job={invitedTo} />}
          {invitedTo ? (
            <Section title="The posting that you applied to">{postedJob}</Section>
          ) : (
            postedJob
          )}
        </>
      )}
      <OfferHistory
        application={application}
        exceptId={offer?.id}
        reader="radiologist"
        today={today}
      />
    </Screen>
  );
}
