import type { Context } from './context';
import { isLockTimeout } from './database';

/**
 * Gives each record a transaction of its own, so that one that fails or stays locked holds up no
 * other. It is logged, and left for the next sweep.
 */
export async function sweepEach<Due extends { id: string }>(
  ctx: Context,
  records: Due[],
  work: (record: Due) => Promise<unknown>,
): Promise<void> {
  let failures = 0;
  // Only one wait for a lock may run out, or many locked records would delay all later sweeps.
  let isPatient = true;
  const withoutSecondWait = (error: unknown): never => {
    throw isLockTimeout(error) && !isPatient ? new Error('The record is locked.') : error;
  };
  for (const record of records) {
    try {
      await ctx.transaction(() => work(record).catch(withoutSecondWait));
    } catch (error) {
      failures++;
      if (isLockTimeout(error)) isPatient = false;
      ctx.log.error({ err: error, recordId: record.id }, 'A record is left for the next sweep');
    }
  }
  if (failures > 0) throw new Error(`${failures} of ${records.length} records were left undone.`);
}
