import { eq } from 'drizzle-orm';
import {
  closingChanges,
  hiringChanges,
  jobChanges,
  postingChanges,
} from '@/helpers/wording/jobChanges';
import {
  advertChanges,
  bankFileChanges,
  claimChanges,
  deletionChanges,
  entryChanges,
  facilityChanges,
  invoiceChanges,
  itemChanges,
  profileChanges,
  refundChanges,
  restoreCheckChanges,
  suspensionChanges,
} from '@/helpers/wording/recordChanges';
import type { FacilityDetails, RadiologistProfile } from '@/types/accounts';
import type { ShownBankFile, ShownRestoreCheck } from '@/types/bank';
import type { ShownClaim } from '@/types/guarantee';
import type { ShownInvoice } from '@/types/invoices';
import type { ShownRefund } from '@/types/ledger';
import type { DeletionEffects } from '@/types/me';
import type { ShownAdvert, ShownSuspension } from '@/types/moderation';
import type { ShownHiring } from '@/types/offers';
import type { ShownClosing, ShownJob, ShownPosting } from '@/types/postings';
import type { ShownEntry } from '@/types/timesheets';
import type { ShownItem } from '@/types/verification';
import type { FacilityRow } from '../accounts/facilities';
import { readRadiologist } from '../accounts/radiologists';
import { facilities } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import { lockApplication } from '../applications/applications';
import { readBankFile } from '../billing/bank/bankFiles';
import { lockPayouts } from '../billing/bank/lockPayouts';
import { lockOpenCheck } from '../billing/bank/restoreCheck';
import { lockClaim } from '../billing/guarantee/settleClaim';
import { lockInvoice } from '../billing/moveInvoice';
import { lockRefund } from '../billing/refunds';
import { invoices } from '../billing/tables';
import { lockOffer } from '../offers/offers';
import type { Actor, FacilityMember, Operator, Party, Radiologist } from '../platform/actor';
import type { Context } from '../platform/context';
import { found } from '../platform/problems';
import type { ShownRecord } from '../platform/shown';
import {
  lockOwnPosting,
  lockPosting,
  lockPostingToApply,
  readPosting,
} from '../postings/readPosting';
import { lockEntry } from '../timesheets/entries';
import { lockPacket } from '../verification/items';
import { readPacket } from '../verification/readPacket';
import { readApplication } from './applications';
import { readDeletionEffects } from './deletionEffects';
import { detailOf } from './postingDetail';

type ById<Caller, Current> = ShownRecord<{ actor: Caller; params: { id: string } }, Current>;

export const ownPosting: ById<FacilityMember, ShownPosting> = {
  lock: (ctx, { actor, params }) => lockOwnPosting(ctx, actor, params.id),
  describe: postingChanges,
};

export const closing: ById<FacilityMember, ShownClosing> = {
  lock: async (ctx, { actor, params }) =>
    detailOf(ctx, actor, await lockOwnPosting(ctx, actor, params.id)),
  describe: closingChanges,
};

export const job: ById<Radiologist, ShownJob> = {
  async lock(ctx, { actor, params }) {
    await lockPostingToApply(ctx, params.id);
    return readPosting(ctx, actor, params.id);
  },
  describe: jobChanges,
};

export const advert: ById<Operator, ShownAdvert> = {
  async lock(ctx, { actor, params }) {
    await lockPosting(ctx, params.id);
    return readPosting(ctx, actor, params.id);
  },
  describe: advertChanges,
};

export const application: ById<Party, ShownHiring> = {
  async lock(ctx, { actor, params }) {
    await lockApplication(ctx, actor, params.id);
    return readApplication(ctx, actor, params.id);
  },
  describe: hiringChanges,
};

export const applicationOfOffer: ById<Party, ShownHiring> = {
  async lock(ctx, { actor, params }) {
    const { offer } = await lockOffer(ctx, actor, params.id);
    return readApplication(ctx, actor, offer.applicationId);
  },
  describe: hiringChanges,
};

export const entry: ById<Party | Operator, ShownEntry> = {
  lock: (ctx, { actor, params }) => lockEntry(ctx, actor, params.id),
  describe: entryChanges,
};

export const invoice: ById<Operator, ShownInvoice> = {
  async lock(ctx, { params }) {
    await lockPayouts(ctx);
    return lockInvoice(ctx, eq(invoices.id, params.id));
  },
  describe: invoiceChanges,
};

export const refund: ById<Operator, ShownRefund> = {
  lock: (ctx, { params }) => lockRefund(ctx, params.id),
  describe: refundChanges,
};

export const bankFile: ById<Operator, ShownBankFile> = {
  async lock(ctx, { params }) {
    await lockPayouts(ctx);
    return readBankFile(ctx, params.id);
  },
  describe: bankFileChanges,
};

export const restoreCheck: ShownRecord<{ actor: Operator }, ShownRestoreCheck> = {
  lock: lockOpenCheck,
  describe: restoreCheckChanges,
};

export const claim: ById<Operator, ShownClaim> = {
  lock: (ctx, { params }) => lockClaim(ctx, params.id),
  describe: claimChanges,
};

export const licence: ById<Radiologist, ShownItem> = {
  async lock(ctx, { actor, params }) {
    await lockPacket(ctx, actor.userId);
    const { items } = await readPacket(ctx, actor.userId);
    return found(
      items.filter(({ id }) => id === params.id),
      'licence',
    );
  },
  describe: itemChanges,
};

async function lockFacility(ctx: Context, id: string): Promise<FacilityRow> {
  return found(
    await ctx.db.select().from(facilities).where(eq(facilities.id, id)).for('no key update'),
    'facility',
  );
}

export const suspension: ById<Operator, ShownSuspension> = {
  lock: (ctx, { params }) => lockFacility(ctx, params.id),
  describe: suspensionChanges,
};

export const ownFacility: ShownRecord<{ actor: FacilityMember }, FacilityDetails> = {
  lock: (ctx, { actor }) => lockFacility(ctx, actor.facilityId),
  describe: facilityChanges,
};

export const ownProfile: ShownRecord<{ actor: Radiologist }, RadiologistProfile> = {
  async lock(ctx, { actor }) {
    await lockUser(ctx, actor.userId);
    return readRadiologist(ctx, actor.userId);
  },
  describe: profileChanges,
};

/** It spans many records, so it is read without a lock, just before the deletion begins. */
export const deletion: ShownRecord<{ actor: Actor }, DeletionEffects> = {
  lock: (ctx, { actor }) => readDeletionEffects(ctx, actor),
  describe: deletionChanges,
};
