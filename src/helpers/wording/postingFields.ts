import type { PostingField, PostingForm } from '@/types/postingDrafts';
import { formatCount } from '../format/money';
import { formatClockTime } from '../format/schedule';
import { readTypedNumber } from '../rules/typedNumber';
import { joinFacts } from './job';
import {
  callLabels,
  formatCredentialing,
  formatPacs,
  malpracticeLabels,
  readKindLabels,
  travelLabels,
} from './jobFacts';

const mainNames = {
  type: 'type',
  rate: 'rate',
  rateUnit: 'rate',
  shiftHours: 'shift length',
  schedule: 'dates',
  subspecialties: 'subspecialties',
  modalities: 'modalities',
  workMode: 'place',
  city: 'place',
  state: 'place',
  title: 'title',
};

const detailNames: Record<Exclude<PostingField, keyof typeof mainNames>, string> = {
  descriptionText: 'description',
  attachment: 'file',
  attachmentUrl: 'link',
  expectedQuantity: 'expected work',
  openings: 'openings',
  dailyStartTime: 'start time',
  dailyStartZone: 'start time',
  studiesPerDay: 'studies a day',
  callDuty: 'call',
  readKind: 'kind of reads',
  malpracticeCover: 'malpractice cover',
  travelCover: 'travel',
  pacs: 'PACS',
  credentialingWeeks: 'credentialing',
  bonus: 'bonus',
  leaveWeeks: 'leave',
  partnershipYears: 'partnership',
};

/** The fields that are folded away. */
export const detailFields = Object.keys(detailNames) as PostingField[];

/** "rate, dates and title" */
export function formatFieldNames(fields: PostingField[]): string {
  const names = [...new Set(fields.map((field) => ({ ...mainNames, ...detailNames })[field]))];
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

export function summariseDetails(form: PostingForm): string {
  const isPermanent = form.type === 'permanent';
  const quantity = readTypedNumber(form.expectedQuantity);
  const openings = readTypedNumber(form.openings) ?? 1;
  const weeks = readTypedNumber(form.credentialingWeeks);
  return joinFacts(
    form.descriptionText && 'A description',
    form.attachment?.name,
    form.attachmentUrl && 'A link',
    isPermanent && form.bonus && `${form.bonus} bonus`,
    isPermanent && form.leaveWeeks && 'Leave',
    isPermanent && form.partnershipYears && 'Partnership',
    !isPermanent && !!quantity && formatCount(quantity, form.rateUnit),
    openings > 1 && formatCount(openings, 'opening'),
    form.studiesPerDay && `About ${form.studiesPerDay} studies`,
    form.dailyStartTime && `From ${formatClockTime(form.dailyStartTime)}`,
    form.callDuty && callLabels[form.callDuty],
    form.readKind && readKindLabels[form.readKind],
    form.malpracticeCover && malpracticeLabels[form.malpracticeCover],
    form.workMode !== 'remote' && form.travelCover && travelLabels[form.travelCover],
    form.pacs && formatPacs(form.pacs),
    !!weeks && formatCredentialing(weeks),
  );
}
