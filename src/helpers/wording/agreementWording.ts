import type { agreedPlace, Agreement, Clause } from '@/types/agreements';
import type { Schedule } from '@/types/schedule';
import { states } from '@/types/states';
import { formatList, modalityLabels, productName, typeLabels } from '../format/labels';
import { formatCount, formatRate } from '../format/money';
import { formatSchedule } from '../format/schedule';
import { ratesOf } from '../rules/pay';
import { statesOf } from '../rules/postings';
import { otherRateLines } from './agreedRates';
import { formatDailyHours } from './days';
import { formatExactFee, formatFeeLine } from './feeLine';
import { formatUnbilled, mainPriceLabel } from './pay';

export type AgreedTerms = Schedule &
  Pick<
    Agreement,
    | 'facilityName'
    | 'radiologistName'
    | 'title'
    | 'type'
    | 'rateCents'
    | 'rateUnit'
    | 'feeCents'
    | 'otherRates'
    | 'modalities'
    | 'shiftHours'
    | 'terms'
    | keyof typeof agreedPlace.shape
  > & { companyName?: string };

export const consentWording =
  'I have read this agreement, have the authority to sign it, and agree to it. ' +
  'I agree to sign and receive it electronically, and that my typed name is my signature.';

const sentences = (...each: (string | false | null)[]): string => each.filter(Boolean).join(' ');

function feeSentences({ feeCents, rateCents, rateUnit }: AgreedTerms): string {
  return sentences(
    `${formatFeeLine(feeCents, rateUnit)}.`,
    feeCents > 0 && formatExactFee(rateCents, rateUnit),
    'The Facility pays the fee. Nothing is taken from the Radiologist.',
  );
}

function billedWorkClauses(terms: AgreedTerms): Clause[] {
  const { rateCents, rateUnit, shiftHours, modalities } = terms;
  const paysWrvus = ratesOf(terms).some((rate) => rate.rateUnit === 'wrvu');
  const atMainRate = mainPriceLabel(terms);
  const studies = modalities.map((modality) => modalityLabels[modality]).join(', ');
  return [
    {
      heading: 'Pay and fee',
      text: [
        sentences(
          `The Radiologist is paid ${formatRate(rateCents, rateUnit)}${terms.otherRates.length > 0 ? ' as the main rate, with the other rates below' : ''}.`,
          rateUnit === 'read' && `A read is one study (${studies}).`,
          atMainRate && `The main rate is the price of: ${atMainRate}.`,
          rateUnit === 'shift' &&
            shiftHours !== null &&
            `A shift is ${formatCount(shiftHours, 'hour')}.`,
          feeSentences(terms),
          paysWrvus && "The Facility's own wRVU figures govern.",
          `${formatUnbilled(terms)} through the Platform.`,
        ),
        ...otherRateLines(terms),
      ].join('\n'),
    },
    {
      heading: 'Timesheets and payment',
      text: sentences(
        'The Radiologist logs work on the day it starts, and the Facility confirms it or disputes it with a reason.',
        'The Platform decides an entry that is still open 30 days after its month ended.',
        'Confirmed work is invoiced monthly and due in 30 days.',
        'The Radiologist is paid by direct deposit once the Facility has paid.',
      ),
    },
  ];
}

function placementClauses(terms: AgreedTerms): Clause[] {
  return [
    {
      heading: 'Salary and fee',
      text: sentences(
        `The first-year base salary is ${formatRate(terms.rateCents, 'salary')}, which the Facility pays directly.`,
        feeSentences(terms),
        'The fee is invoiced when the offer is accepted and due in 30 days. Cancelling or ending this agreement does not by itself remove that invoice.',
      ),
    },
    {
      heading: 'Replacement guarantee',
      text: 'If the Radiologist leaves within 90 days of the start date, the Facility may open a claim. The Platform settles it with a replacement at no fee, or a credit of the whole fee.',
    },
  ];
}

/** The one template. An agreement stores the result, so a change here alters only later ones. */
export function agreementClauses(terms: AgreedTerms): Clause[] {
  const isPermanent = terms.type === 'permanent';
  const hours = formatDailyHours(terms);
  return [
    {
      heading: 'Parties',
      text: sentences(
        `This agreement is between ${terms.facilityName} (the Facility) and ${terms.radiologistName} (the Radiologist), who met through ${productName} (the Platform).`,
        !!terms.companyName &&
          `The Radiologist works through ${terms.companyName} (the Company), signs for it too, and is paid through it.`,
      ),
    },
    {
      heading: 'The work',
      text: [
        `${typeLabels[terms.type]} work for patients in ${formatList(statesOf(terms).map((state) => states[state].name))}: ${terms.title}`,
        terms.siteName && `Site: ${[terms.siteName, terms.city].filter(Boolean).join(', ')}`,
        `Dates: ${formatSchedule(terms)}`,
        hours && `Hours: ${hours}`,
      ]
        .filter(Boolean)
        .join('\n'),
    },
    ...(isPermanent ? placementClauses(terms) : billedWorkClauses(terms)),
    {
      heading: 'Credentialing',
      text: "The Platform's verification is a screen, not credentialing. The Facility runs its own, and the Radiologist keeps the licences that the work needs.",
    },
    {
      heading: 'No exclusivity, no minimum',
      text: 'Either side is free to work with anyone else. The Platform requires no minimum of work or spending.',
    },
    {
      heading: 'Cancelling and ending',
      text: sentences(
        'Either side may cancel this agreement until both have signed, or end it afterwards, with no charge for doing so.',
        !isPermanent && 'Work already done is still confirmed, billed and paid.',
      ),
    },
    ...(terms.terms ? [{ heading: "The Facility's further terms", text: terms.terms }] : []),
  ].map(({ heading, text }, index) => ({ heading: `${index + 1}. ${heading}`, text }));
}

/** The text whose hash the signatures refer to. */
export function clausesAsText(clauses: Clause[]): string {
  return clauses.map(({ heading, text }) => `${heading}\n${text}`).join('\n\n');
}
