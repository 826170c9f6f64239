import type { Destination } from '@/types/addresses';

// Onboarding ends before there is a navigator to tell, so the destination waits here.
let waiting: Destination | undefined;

export function setFirstDestination(destination: Destination | undefined): void {
  waiting = destination;
}

export function takeFirstDestination(): Destination | undefined {
  const destination = waiting;
  waiting = undefined;
  return destination;
}
