import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen } from '@/components/primitives/Screen';
import { Row } from '@/components/primitives/Stack';
import { postingFieldNames, readPostingForm } from '@/helpers/rules/postingForm';
import { useAccount, useToday } from '@/hooks/account';
import { useUploads } from '@/hooks/files';
import { readingResolver, showFailure } from '@/hooks/forms';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useDraftKeeper, useDraftStart, type DraftStart } from '@/hooks/postingDrafts';
import { useKeepAsEdit } from '@/hooks/postingEdits';
import { useCreatePosting } from '@/hooks/postings';
import type { PostingForm } from '@/types/postingDrafts';
import type { PostingTerms } from '@/types/postings';
import { deleteDraftQuestion } from './DraftList';
import { CarriedOver } from './editor/CarriedOver';
import { Conflict } from './editor/Conflict';
import { PostingEditor } from './editor/PostingEditor';
import { SaveStatus } from './editor/SaveStatus';

const title = 'Post a job';

function DraftEditor({ start }: { start: DraftStart }): ReactNode {
  const go = useGo();
  const today = useToday();
  const { user } = useAccount();
  const { confirm, report, toast } = useFeedback();
  const createPosting = useCreatePosting();
  const uploads = useUploads();
  const keepAsEdit = useKeepAsEdit();
  const form = useForm({
    defaultValues: start.draft.form,
    resolver: readingResolver(
      (values: PostingForm) => readPostingForm(values, today),
      postingFieldNames,
    ),
  });
  const { keeper, state, discard } = useDraftKeeper(form, start);

  async function publish(terms: PostingTerms): Promise<void> {
    const { error } = await keeper.finish(({ id, knownVersions }) =>
      createPosting({
        body: {
          ...terms,
          status: 'open',
          duplicateOf: start.draft.form.duplicateOf,
          draft: { id, knownVersions },
        },
      }),
    );
    if (error) return showFailure(form, error, postingFieldNames);
    toast('Published');
    go.instead('Postings');
  }

  async function saveAndLeave(): Promise<void> {
    if (!(await uploads.allArrived())) return form.setFocus('attachment');
    keeper.change({ ...form.getValues() });
    await keeper.saveNow();
    const { status } = keeper.getState();
    if (status !== 'saved' && status !== 'onDevice') return;
    toast(status === 'saved' ? 'Draft saved' : 'Draft saved on this device');
    go.instead('Postings');
  }

  async function deleteDraft(): Promise<void> {
    if ((await confirm(deleteDraftQuestion)) && report(await discard(), 'Draft deleted'))
      go.instead('Postings');
  }

  async function goToPublished(screen: 'Applicants' | 'EditPosting'): Promise<void> {
    const outcome = await keeper.finish(keepAsEdit);
    if (outcome.error) report(outcome, '');
    else go.instead(screen, { id: start.draft.id });
  }

  function obstacle(): ReactNode {
    if (state.status === 'published') {
      return (
        <>
          <Notice
            tone="warning"
            message="This draft has already been published. What you typed since is kept as unsaved changes to the posting."
          />
          <Button
            label="Review my changes"
            onPress={() => goToPublished('EditPosting')}
            needsConnection
          />
          <Button
            kind="secondary"
            label="See the posting"
            onPress={() => goToPublished('Applicants')}
            needsConnection
          />
        </>
      );
    }
    if (state.status !== 'conflict') return null;
    const { theirs } = state;
    return (
      <Conflict
        base={keeper.draft.base}
        theirs={theirs.form}
        who={
          theirs.savedBy === user.email
            ? 'Your other device or tab'
            : (theirs.savedBy ?? 'A colleague')
        }
        onResolve={(values) => keeper.resolve(theirs, values)}
      />
    );
  }

  return (
    <PostingEditor
      form={form}
      title={title}
      submitLabel="Publish"
      onSubmit={publish}
      status={<SaveStatus status={uploads.isUploading ? 'saving' : state.status} />}
      obstacle={obstacle()}
      reminder={<CarriedOver />}
      notices={
        <Notice
          tone="warning"
          message={
            'reason' in state &&
            state.reason &&
            `Your colleagues cannot see this draft yet. ${state.reason}`
          }
        />
      }
      otherActions={
        <Row wraps align="stretch">
          <Button grows kind="secondary" label="Save as draft" onPress={saveAndLeave} />
          {state.status !== 'untouched' && (
            <Button
              kind="danger"
              label="Delete"
              spokenLabel="Delete this draft"
              onPress={deleteDraft}
              needsConnection
            />
          )}
        </Row>
      }
    />
  );
}

export default function PostJobScreen({ route }: ScreenProps<'PostJob'>): ReactNode {
  const go = useGo();
  // Only the address that it opened with: the editor puts its own draft there later.
  const [request] = useState(route.params ?? {});
  const start = useDraftStart(request);
  return start.data ? (
    <DraftEditor start={start.data} />
  ) : (
    <PendingScreen title={title} onBack={go.back} remote={start} />
  );
}
