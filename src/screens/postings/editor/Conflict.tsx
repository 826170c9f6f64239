import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Notice } from '@/components/primitives/Notice';
import { changedFields, mergeForms } from '@/helpers/rules/postingFormChanges';
import { formatFieldNames } from '@/helpers/wording/postingFields';
import type { PostingForm } from '@/types/postingDrafts';
import { changeForm, useFormValues, usePostingForm } from './formAccess';

interface Props {
  /** The version that both started from. */
  base: PostingForm;
  theirs: PostingForm;
  who: string;
  onResolve: (form: PostingForm) => void;
}

/** Nothing more is saved until the user has chosen what to do about a colleague's changes. */
export function Conflict({ base, theirs, who, onResolve }: Props): ReactNode {
  const form = usePostingForm();
  const merged = mergeForms(base, useFormValues(), theirs);
  const changed = changedFields(base, theirs);
  const overruled = changedFields(theirs, merged).filter((field) => changed.includes(field));

  function resolve(values: PostingForm): void {
    changeForm(form, () => values);
    form.clearErrors('root');
    onResolve(values);
  }

  const news = changed.length > 0 ? `changed the ${formatFieldNames(changed)}` : 'saved this too';
  const cost =
    overruled.length > 0
      ? ` Keeping your changes replaces their ${formatFieldNames(overruled)}.`
      : '';
  return (
    <>
      <Notice
        tone="warning"
        icon="users"
        message={`${who} ${news} while you were editing.${cost}`}
      />
      <Button
        label={overruled.length > 0 ? 'Keep my changes' : 'Keep both'}
        onPress={() => resolve(merged)}
      />
      <Button kind="secondary" label="Use their version" onPress={() => resolve(theirs)} />
    </>
  );
}
