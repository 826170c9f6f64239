import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { countedBy, slotsFilledBy } from '@/helpers/rules/cover';
import { outlookOf } from '@/helpers/rules/offerCover';
import { withSlots } from '@/helpers/rules/offerForm';
import { slotsFreeFor, slotsWanted } from '@/helpers/rules/openDays';
import { formatSlot } from '@/helpers/wording/days';
import { formatRivals, formatUnpostedDays, formatWhatStaysOpen } from '@/helpers/wording/offerDays';
import type { ApplicationDetail } from '@/types/applications';
import type { PostingCover } from '@/types/cover';
import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import { MultiChoiceField } from '../primitives/Choices';
import { FactLine } from '../primitives/Fact';
import { Notice } from '../primitives/Notice';
import type { OfferFormHandle } from './offerFormHandle';

interface Props {
  application: ApplicationDetail;
  today: Day;
}

const maxChips = 14;

/** The days applied for, with the job's other open days behind "More…". A longer job has only the calendar. */
export function DayChips({
  application,
  today,
  value,
  onChange,
}: Props & { value: Schedule | null; onChange: (dates: Schedule | null) => void }): ReactNode {
  const { job, hires } = application;
  const free = slotsFreeFor(job, hires, today);
  const wanted = slotsWanted(job, application, hires, today);
  const listed = free.length > maxChips ? wanted : free;
  if (countedBy(job) === 'whole' || listed.length < 2 || listed.length > maxChips) return null;
  return (
    <MultiChoiceField
      label="Days to offer"
      options={Object.fromEntries(listed.map((slot) => [slot, formatSlot(job, slot, today)]))}
      shownAtFirst={wanted.length > 0 ? wanted : listed}
      value={value ? slotsFilledBy(job, value) : []}
      onChange={(slots) => onChange(withSlots(job, value, slots, today))}
    />
  );
}

/** What the offer as typed would do to the posting's coverage. */
export function OfferOutlook({
  form,
  application: { id, job },
  cover,
  today,
}: Props & { form: OfferFormHandle; cover: PostingCover | undefined }): ReactNode {
  const dates = useWatch({ control: form.control, name: 'schedule' });
  if (!dates) return null;
  const outlook = cover && outlookOf(job, cover, { ...dates, applicationId: id }, today);
  return (
    <>
      <Notice tone="warning" icon="calendar" message={formatUnpostedDays(job, dates, today)} />
      <Notice tone="warning" icon="users" message={outlook && formatRivals(job, outlook, today)} />
      {outlook && <FactLine icon="calendar" text={formatWhatStaysOpen(job, outlook, today)} />}
    </>
  );
}
