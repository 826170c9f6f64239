import { postingsOf, suggestedForm } from '@/helpers/rules/groupPostings';
import { daysNoLongerOpen, newShifts } from '@/helpers/rules/shiftGroups';
import type { PostedSchedule } from '@/types/scheduleImports';
import type { Rota } from '@/types/tables';

const facility = { city: 'Fresno', state: 'CA', timeZone: 'America/Los_Angeles' };

/** The request that the import screen would send, with every removal ticked. */
export function importOf(
  rota: Pick<Rota, 'shifts' | 'months'>,
  { postings: posted, version }: PostedSchedule,
  today: string,
  answers = {},
) {
  const setting: any = { facility, sites: [], posted, today };
  const removals = daysNoLongerOpen(rota, posted);
  const postings = newShifts(rota.shifts, posted, removals, today).groups.flatMap((group) => {
    const { value, errors } = postingsOf(
      group,
      { ...suggestedForm(group, setting), ...answers },
      setting,
    );
    if (errors) throw new Error(errors.map(({ message }) => message).join(' '));
    return value;
  });
  return { version, postings, removals };
}
