import { useState } from 'react';
import type { Changes } from '@/helpers/wording/changes';
import type { Seen } from '@/types/remote';
import { useToday } from './account';

/**
 * Holds a record as it was on screen when a step began, since screens refresh by themselves.
 * Until the step has begun, such as while its sheet is closed, it follows the record.
 */
export function useSeen<Shown>(
  live: Shown,
  describe: Changes<NoInfer<Shown>>,
  hasBegun = true,
): Seen<Shown> {
  const today = useToday();
  const [held, setHeld] = useState(hasBegun ? live : undefined);
  const toHold = hasBegun ? (held ?? live) : undefined;
  if (toHold !== held) setHeld(toHold);
  const changes = held === undefined ? [] : describe(held, live, today);
  return {
    record: held !== undefined && changes.length > 0 ? held : live,
    changes,
    accept: () => setHeld(live),
  };
}
