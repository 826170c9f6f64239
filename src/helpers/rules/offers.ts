import type { FieldError } from '@/types/contract';
import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import type { JobType } from '@/types/vocabulary';
import type { PricedWork } from './estimate';
import { errorIn, workErrors } from './workErrors';

export function offerErrors(work: PricedWork, type: JobType, today: Day): FieldError[] {
  return [
    ...errorIn('startOn', work.startOn < today && 'The start date is in the past.'),
    ...workErrors(work, type),
  ];
}

/** The posting's dates from a given day on. */
export function scheduleFrom(posted: Schedule, startOn: Day): Schedule {
  const days = posted.days && [startOn, ...posted.days.filter((day) => day > startOn)];
  return { startOn, endOn: posted.endOn, weekdays: posted.weekdays, days };
}
