import { useFormContext, useWatch } from 'react-hook-form';
import { changedFields } from '@/helpers/rules/postingFormChanges';
import type { PostingFormState } from '@/hooks/postingDrafts';
import { postingForm, type PostingForm } from '@/types/postingDrafts';
import type { PostingTerms } from '@/types/postings';

export function usePostingForm(): PostingFormState {
  return useFormContext<PostingForm, unknown, PostingTerms>();
}

/** Draws the caller again at every keystroke. */
export function useFormValues(): PostingForm {
  return useWatch({ control: usePostingForm().control }) as PostingForm;
}

/** Sets several fields at once, and checks again those that show an error. */
export function changeForm(
  form: PostingFormState,
  change: (values: PostingForm) => PostingForm,
): void {
  const before = { ...form.getValues() };
  const after = change(before);
  const changed = changedFields(before, after);
  // A space at the end is no change to a draft, but must reach the field while someone types.
  if (after.rate !== before.rate) changed.push('rate');
  for (const field of changed) form.setValue(field, after[field]);
  const inError = postingForm.keyof().options.filter((field) => form.getFieldState(field).invalid);
  if (inError.length > 0) void form.trigger(inError);
}
