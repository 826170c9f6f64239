import { useFormContext, useWatch } from 'react-hook-form';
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
  for (const field of postingForm.keyof().options)
    if (after[field] !== before[field]) form.setValue(field, after[field]);
  const inError = postingForm.keyof().options.filter((field) => form.getFieldState(field).invalid);
  if (inError.length > 0) void form.trigger(inError);
}
