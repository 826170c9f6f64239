import { formatShortDay } from '@/helpers/format/dates';
import { expiresSoon, isCurrent, type Licence } from '@/helpers/rules/licences';
import { isApproved, packetStatusOf } from '@/helpers/rules/packets';
import { formatItemName } from '@/helpers/wording/packets';
import type { Instant } from '@/types/fields';
import { states } from '@/types/states';
import { readRadiologist } from '../accounts/radiologists';
import { endOfDayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { announce } from '../platform/events';
import { notify, refreshScreens } from '../platform/notify';
import { packetSettled } from './events';
import { changeItem, changePacket, lockPacket, readItems, rejected, type Item } from './items';
import { tellAboutPacket } from './notices';
import { claimNpi, npiTaken } from './npiOwners';

export function approvedLicenceIn(
  item: Pick<Item, 'status' | 'licenceState' | 'expiresOn'>,
): Licence | null {
  const { licenceState: state, expiresOn } = item;
  return isApproved(item) && state && expiresOn ? { state, expiresOn } : null;
}

export function lapseOf(licences: readonly Licence[]): Instant | null {
  const ends = licences.map(({ state, expiresOn }) =>
    endOfDayIn(expiresOn, states[state].timeZone),
  );
  return ends.sort().at(-1) ?? null;
}

async function ageLicence(ctx: Context, item: Item): Promise<void> {
  const licence = approvedLicenceIn(item);
  if (!licence || item.status !== 'verified') return;
  const name = formatItemName(item);
  const lastDay = formatShortDay(licence.expiresOn);
  const nextStep = item.queuedAt
    ? 'Your renewal is in review.'
    : 'Send the renewed licence from your checklist.';
  if (!isCurrent(licence, ctx.clock.now())) {
    await changeItem(ctx, item, { status: 'expired' });
    await tellAboutPacket(
      ctx,
      item.userId,
      `Your ${name} has expired`,
      `Its last day was ${lastDay}. ${nextStep}`,
    );
  } else if (expiresSoon(licence, ctx.clock.now()) && item.remindedOf !== licence.expiresOn) {
    await changeItem(ctx, item, { remindedOf: licence.expiresOn });
    await tellAboutPacket(
      ctx,
      item.userId,
      `Your ${name} expires soon`,
      `Its last day is ${lastDay}. ${nextStep}`,
    );
  }
}

/** The NPI becomes this account's once both the registry and the ID agree with its name. */
async function settleNpi(ctx: Context, userId: string, items: Item[]): Promise<void> {
  const [npiItem, idItem] = ['npi', 'id'].map((kind) =>
    items.find((item) => item.kind === kind && item.status === 'verified'),
  );
  if (!npiItem || !idItem) return;
  if (await claimNpi(ctx, userId, (await readRadiologist(ctx, userId)).npi)) return;
  await changeItem(ctx, npiItem, rejected(ctx, npiTaken));
  await tellAboutPacket(ctx, userId, 'Your NPI was not accepted', npiTaken);
}

/** Ends every change to a packet: works out what follows from its items and the date. */
export async function settlePacket(ctx: Context, userId: string): Promise<void> {
  const before = await lockPacket(ctx, userId);
  const unsettled = await readItems(ctx, userId);
  for (const item of unsettled) await ageLicence(ctx, item);
  await settleNpi(ctx, userId, unsettled);

  const items = await readItems(ctx, userId);
  const status = packetStatusOf(items);
  const lapsesAt = lapseOf(items.flatMap((item) => approvedLicenceIn(item) ?? []));
  await changePacket(ctx, userId, { status, lapsesAt });
  await refreshScreens(ctx, ['packet', 'feed', 'applications', 'conversations'], [{ userId }]);
  await announce(ctx, packetSettled, { userId });
  if (status === 'verified' && before.status !== 'verified') {
    await notify(ctx, {
      to: { userId },
      topic: 'verification',
      title: 'You are verified',
      body: 'You can apply now. Your packet goes with every application.',
      opens: ['Feed'],
    });
  }
}
