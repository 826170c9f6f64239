import { placesLeft, slotsFilledBy } from '@/helpers/rules/cover';
import { openSlotsOf } from '@/helpers/rules/openDays';
import { formatSlots } from '@/helpers/wording/days';
import type { Hire } from '@/types/cover';
import { applicantsOf } from '../applications/applicantsOf';
import { returnToHires } from '../applications/applications';
import { toRadiologist } from '../offers/notices';
import { endLiveOffers, readLiveOffers, type OfferRow } from '../offers/offers';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { storeCover } from '../postings/postingLife';
import type { PostingRow } from '../postings/readPosting';
import { readHires } from './hires';

async function expireOffersOfFullDays(
  ctx: Context,
  posting: PostingRow,
  hires: Hire[],
): Promise<OfferRow[]> {
  const left = placesLeft(posting, hires);
  const ids = (await readLiveOffers(ctx, posting.id))
    .filter((offer) => slotsFilledBy(posting, offer).some((slot) => left.get(slot) === 0))
    .map(({ id }) => id);
  return ids.length > 0 ? endLiveOffers(ctx, { ids }, 'expire') : [];
}

async function tellOfFilling(ctx: Context, posting: PostingRow, outbid: OfferRow[]): Promise<void> {
  const { title, facilityName, facilityId } = posting;
  const waiting = await applicantsOf(ctx, posting, ['applied', 'declined']);
  await returnToHires(ctx, posting.id);
  const told = new Map([
    ...waiting.map(({ id, radiologistId }) => [id, radiologistId] as const),
    ...outbid.map(({ applicationId, radiologistId }) => [applicationId, radiologistId] as const),
  ]);
  await notify(
    ctx,
    ...[...told].map(([applicationId, radiologistId]) =>
      toRadiologist(
        { applicationId, radiologistId, facilityId },
        `${title} has been filled`,
        `${facilityName} has filled this job. Your conversation stays open.`,
      ),
    ),
  );
}

function tellWhatIsOpen(ctx: Context, posting: PostingRow, outbid: OfferRow[]): Promise<void> {
  const today = todayIn(ctx.clock, posting.timeZone);
  const open = openSlotsOf(posting, today);
  const rest = open.length > 0 ? ` Still open: ${formatSlots(posting, open, today)}.` : '';
  const body = `A day of your offer from ${posting.facilityName} has been filled.${rest}`;
  return notify(
    ctx,
    ...outbid.map((offer) => toRadiologist(offer, `Offer expired: ${posting.title}`, body)),
  );
}

/**
 * Follows every change to a locked posting's hires, days or openings. It stores what is open,
 * fills or reopens the posting, and expires the offers that hold a day which is now full.
 */
export async function settleCover(ctx: Context, posting: PostingRow): Promise<PostingRow> {
  const hires = await readHires(ctx, posting.id);
  const settled = await storeCover(ctx, posting, hires);
  const outbid = await expireOffersOfFullDays(ctx, settled, hires);
  const hasFilled = settled.status === 'filled' && posting.status !== 'filled';
  await (hasFilled ? tellOfFilling : tellWhatIsOpen)(ctx, settled, outbid);
  return settled;
}
