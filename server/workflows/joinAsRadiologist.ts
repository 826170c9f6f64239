import type { RadiologistDetails } from '@/types/accounts';
import { registerRadiologist } from '../accounts/radiologists';
import type { Context } from '../platform/context';
import { openPacket } from '../verification/packets';

export async function joinAsRadiologist(
  ctx: Context,
  userId: string,
  details: RadiologistDetails,
): Promise<void> {
  await registerRadiologist(ctx, userId, details);
  await openPacket(ctx, userId, details.licenceStates);
}
