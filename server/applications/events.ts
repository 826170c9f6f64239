import type { HiringStep } from '@/types/hiringSteps';
import type { EventKind } from '../platform/events';

/** `actorId` is null for a step that the service took by itself. */
export const hiringStepTaken: EventKind<{
  applicationId: string;
  step: HiringStep;
  actorId: string | null;
}> = { name: 'hiring step taken' };
