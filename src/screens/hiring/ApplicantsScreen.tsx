import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ApplicantSummary } from '@/components/hiring/Applicant';
import { DayFilter } from '@/components/hiring/DayFilter';
import { NothingWaits, TurnFilter, type Turn } from '@/components/hiring/TurnFilter';
import { Card, Divider } from '@/components/primitives/Card';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Row, Stack } from '@/components/primitives/Stack';
import { EmptyState } from '@/components/primitives/States';
import { Touchable } from '@/components/primitives/Touchable';
import { space } from '@/components/theme/tokens';
import { dayAt } from '@/helpers/calendar/days';
import { formatDaysAgo } from '@/helpers/format/dates';
import { useFacility, useToday } from '@/hooks/account';
import { useApplicants } from '@/hooks/hiring';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useNewApplicants, usePosting } from '@/hooks/postings';
import type { Application } from '@/types/applications';
import { day as anyDay } from '@/types/fields';
import { PostingHeader } from '../postings/PostingHeader';
import { ApplicantActions } from './ApplicantActions';
import { useApplicantTable } from './useApplicantTable';

function ApplicantRow({
  application,
  isNew,
}: {
  application: Application;
  isNew: boolean;
}): ReactNode {
  const go = useGo();
  const appliedOn = dayAt(application.createdAt, useFacility().timeZone);
  const today = useToday();
  const caption = `Applied ${formatDaysAgo(appliedOn, today)}`;
  return (
    <Card testID="applicant">
      <Touchable onPress={() => go.to('Application', { id: application.id })}>
        <ApplicantSummary
          application={application}
          caption={caption}
          today={today}
          noteLines={3}
          isNew={isNew}
        />
      </Touchable>
      <Stack gap="xs" style={styles.foot}>
        <Divider />
        <ApplicantActions application={application} hasIcons />
      </Stack>
    </Card>
  );
}

export default function ApplicantsScreen({ route }: ScreenProps<'Applicants'>): ReactNode {
  const go = useGo();
  const { id } = route.params;
  const [turn, setTurn] = useState<Turn>();
  const [day, setDay] = useState(anyDay.safeParse(route.params.day).data);
  const today = useToday();
  const list = useApplicants({ params: { id }, query: { turn, day } });
  const job = usePosting({ params: { id } }).data;
  const newIds = useNewApplicants(id, list.data);
  const isWorthFiltering = turn !== undefined || (list.data?.length ?? 0) > 3;
  return (
    <ListScreen
      title="Applicants"
      onBack={go.back}
      lead={
        <>
          <PostingHeader postingId={id} />
          <Row wraps gap="md" align="flex-end">
            {job && (day || (list.data?.length ?? 0) > 1) && (
              <DayFilter job={job} day={day} onChange={setDay} today={today} />
            )}
            {isWorthFiltering && <TurnFilter turn={turn} onChange={setTurn} />}
          </Row>
        </>
      }
      list={list}
      table={useApplicantTable(newIds)}
      empty={
        turn ? (
          <NothingWaits />
        ) : (
          <EmptyState
            icon="users"
            title={day ? 'No applicants for that day' : 'No applicants yet'}
            message="We will tell you as soon as a verified radiologist applies."
          />
        )
      }
      renderItem={(application) => (
        <ApplicantRow application={application} isNew={newIds.includes(application.id)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The links' own height pads the card's lower edge.
  foot: { marginBottom: -space.md },
});
