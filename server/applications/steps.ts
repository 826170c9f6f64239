import type { HiringStep } from '@/types/hiringSteps';
import type { Context } from '../platform/context';
import { announce } from '../platform/events';
import { hiringStepTaken } from './events';

export function announceStep(
  ctx: Context,
  applicationId: string,
  step: HiringStep,
  actorId: string | null,
): Promise<void> {
  return announce(ctx, hiringStepTaken, { applicationId, step, actorId });
}
