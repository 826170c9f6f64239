import type { PostingForm } from '@/types/postingDrafts';
import { postingTerms } from '@/types/postings';
import { plusHours } from '../calendar/times';
import { formatCount } from '../format/money';
import { timedHours } from './dailyHours';
import { readTypedNumber } from './typedNumber';

// The start, the end and a shift's length are three views of two facts, so each edit moves one other.

/** The day keeps its length. */
export function withStartTime(form: PostingForm, dailyStartTime: string | null): PostingForm {
  const hours = timedHours(form);
  const dailyEndTime = dailyStartTime && hours ? plusHours(dailyStartTime, hours) : null;
  return { ...form, dailyStartTime, dailyEndTime };
}

export function withEndTime(form: PostingForm, dailyEndTime: string | null): PostingForm {
  const hours = form.rateUnit === 'shift' && timedHours({ ...form, dailyEndTime });
  return {
    ...form,
    dailyEndTime,
    shiftHours: hours ? formatCount(hours, 'hour') : form.shiftHours,
  };
}

export function withShiftLength(form: PostingForm, shiftHours: string): PostingForm {
  const { dailyStartTime: start, dailyEndTime: end } = form;
  const hours = postingTerms.shape.shiftHours.safeParse(readTypedNumber(shiftHours)).data;
  return {
    ...form,
    shiftHours,
    dailyEndTime: start && end && hours ? plusHours(start, hours) : end,
  };
}
