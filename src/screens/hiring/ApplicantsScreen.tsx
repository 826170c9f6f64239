import type { ReactNode } from 'react';
import { ApplicantCard } from '@/components/hiring/Applicant';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useApplicants } from '@/hooks/hiring';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { PostingHeader } from '../postings/PostingHeader';

export default function ApplicantsScreen({ route }: ScreenProps<'Applicants'>): ReactNode {
  const go = useGo();
  const { id } = route.params;
  return (
    <ListScreen
      title="Applicants"
      onBack={go.back}
      lead={<PostingHeader postingId={id} />}
      list={useApplicants({ params: { id }, query: {} })}
      empty={
        <EmptyState
          icon="users"
          title="No applicants yet"
          message="We will tell you as soon as a verified radiologist applies."
        />
      }
      renderItem={(application) => (
        <ApplicantCard
          application={application}
          onPress={() => go.to('Application', { id: application.id })}
        />
      )}
    />
  );
}
