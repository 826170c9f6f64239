import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen } from '@/components/primitives/Screen';
import { postingStatusLabels } from '@/helpers/format/labels';
import { formatOffersWithdrawn } from '@/helpers/format/offer';
import {
  postingFieldNames,
  postingFormOf,
  readPostingForm,
  termsChangedFrom,
  touchesLockedTerms,
} from '@/helpers/rules/postingForm';
import { changedFields, withLockedTermsOf } from '@/helpers/rules/postingFormChanges';
import { lockReason } from '@/helpers/rules/postings';
import { isEditable } from '@/helpers/rules/postingStates';
import { formatPay } from '@/helpers/wording/pay';
import { formatHiresKept } from '@/helpers/wording/postingFields';
import { useToday } from '@/hooks/account';
import { readingResolver, showFailure } from '@/hooks/forms';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useStartDraft } from '@/hooks/postingDrafts';
import { useEditKeeper, useStoredEdit, type StoredEdit } from '@/hooks/postingEdits';
import { useEditPosting, usePosting, useRepostPosting } from '@/hooks/postings';
import type { PostingForm } from '@/types/postingDrafts';
import type { PostingDetail, PostingTerms } from '@/types/postings';
import { Conflict } from './editor/Conflict';
import { changeForm } from './editor/formAccess';
import { PostingEditor } from './editor/PostingEditor';

interface Props {
  posting: PostingDetail;
  stored: StoredEdit | null;
  startsAsRepost: boolean;
}

const undoQuestion = {
  title: 'Undo your changes?',
  message: 'All that you changed here goes back to what is posted.',
  confirmLabel: 'Undo my changes',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

function Editor({ posting, startsAsRepost, ...props }: Props): ReactNode {
  const [stored] = useState(props.stored);
  const go = useGo();
  const today = useToday();
  const { confirm, report, toast } = useFeedback();
  const editPosting = useEditPosting();
  const repostPosting = useRepostPosting();
  const startDraft = useStartDraft();
  const posted = postingFormOf(posting);
  const [isRepost, setIsRepost] = useState(startsAsRepost);
  const isLocked = posting.isLocked && !isRepost;
  const form = useForm({
    defaultValues: stored?.form ?? posted,
    resolver: readingResolver(
      (values: PostingForm) =>
        readPostingForm(
          values,
          today,
          isRepost || posting.status === 'draft' ? undefined : posting,
        ),
      postingFieldNames,
    ),
  });
  const { base, setBase, forget } = useEditKeeper(posting.id, form, posted, stored);
  const params = { id: posting.id };
  const { revision } = posting;
  const postedRate = posting.otherRates.length > 0 ? 'the posted rates' : formatPay(posting);
  const values = useWatch({ control: form.control }) as PostingForm;
  const hasChanges = changedFields(posted, values).length > 0;
  const clashesWithLock = isLocked && touchesLockedTerms(values, posting, today);

  async function repost(terms: PostingTerms): Promise<void> {
    const question = {
      title: 'Close and repost?',
      message: `This posting closes. ${formatOffersWithdrawn(posting.liveOfferCount)} The corrected one is published, and your applicants are invited to apply to it.`,
      confirmLabel: 'Close and repost',
    };
    if (!(await confirm(question))) return;
    const { error } = await repostPosting({
      params,
      body: { ...terms, revision },
      shown: posting,
    });
    if (error) return showFailure(form, error, postingFieldNames);
    await forget();
    toast('Reposted. Your applicants are invited.');
    go.instead('Postings');
  }

  async function save(terms: PostingTerms): Promise<void> {
    const body = { ...termsChangedFrom(base, terms, today), status: 'open', revision } as const;
    const { error } = await editPosting({ params, body });
    // The refusal fetches the posting again, and a lock or a conflict then explains itself.
    if (error) return showFailure(form, error, postingFieldNames);
    await forget();
    toast(posting.status === 'draft' ? 'Published' : 'Changes saved');
    go.back();
  }

  function startRepost(): void {
    form.clearErrors();
    setIsRepost(true);
  }

  function undo(restored: PostingForm): void {
    changeForm(form, () => restored);
    form.clearErrors();
  }

  async function undoAll(): Promise<void> {
    if (await confirm(undoQuestion)) undo(posted);
  }

  async function moveToDraft(): Promise<void> {
    const outcome = await startDraft(form.getValues());
    if (outcome.error) return void report(outcome, '');
    await forget();
    go.instead('PostJob', { draft: outcome.data });
  }

  function obstacle(): ReactNode {
    if (form.formState.isSubmitting) return null;
    if (!isEditable(posting.status)) {
      const status = postingStatusLabels[posting.status].toLowerCase();
      return (
        <>
          <Notice
            tone="warning"
            message={`This posting is ${status}, so it can no longer be edited.`}
          />
          {hasChanges && <Button label="Keep my changes in a new draft" onPress={moveToDraft} />}
          {hasChanges && <Button kind="secondary" label="Discard them" onPress={undoAll} />}
        </>
      );
    }
    if (changedFields(base, posted).length > 0)
      return (
        <Conflict base={base} theirs={posted} who="A colleague" onResolve={() => setBase(posted)} />
      );
    if (!clashesWithLock) return null;
    return (
      <>
        <Notice
          tone="danger"
          icon="lock"
          message={`Someone has applied at ${postedRate}, so this change needs a new posting.`}
        />
        <Button label="Close and repost" onPress={startRepost} />
        <Button
          kind="secondary"
          label={`Keep ${postedRate}`}
          onPress={() => undo(withLockedTermsOf(posted, values))}
        />
      </>
    );
  }

  return (
    <PostingEditor
      form={form}
      title={isRepost ? 'Correct and repost' : 'Edit posting'}
      submitLabel={
        isRepost ? 'Close and repost' : posting.status === 'draft' ? 'Publish' : 'Save changes'
      }
      onSubmit={isRepost ? repost : save}
      postedPay={posting}
      isLocked={isLocked}
      obstacle={obstacle()}
      notices={
        <>
          <Notice
            message={stored && hasChanges && 'These are the changes that you left unsaved.'}
          />
          <Notice tone="warning" icon="lock" message={isLocked && !clashesWithLock && lockReason}>
            <Button kind="link" label="Close and repost" onPress={startRepost} />
          </Notice>
          <Notice icon="users" message={formatHiresKept(posting, values)} />
          <Notice
            icon="unlock"
            message={isRepost && 'Change anything. This posting stays as it is until you repost.'}
          />
        </>
      }
      otherActions={
        hasChanges && <Button kind="secondary" label="Undo my changes" onPress={undoAll} />
      }
    />
  );
}

export default function EditPostingScreen({ route }: ScreenProps<'EditPosting'>): ReactNode {
  const go = useGo();
  const { id, repost } = route.params;
  const remote = usePosting({ params: { id } });
  const stored = useStoredEdit(id);
  return remote.data && stored !== undefined ? (
    <Editor posting={remote.data} stored={stored} startsAsRepost={repost !== undefined} />
  ) : (
    <PendingScreen title="Edit posting" onBack={go.back} remote={remote} />
  );
}
