import type { Context } from '../platform/context';
import { notify } from '../platform/notify';

/** Tells a radiologist something about their packet. The notice opens the checklist. */
export function tellAboutPacket(
  ctx: Context,
  userId: string,
  title: string,
  body: string,
): Promise<void> {
  return notify(ctx, {
    to: { userId },
    topic: 'verification',
    title,
    body,
    opens: ['Verification'],
  });
}
