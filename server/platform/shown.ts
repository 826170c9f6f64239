import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod';
import type { Changes } from '@/helpers/wording/changes';
import type { ParsedInputOf, RouteContract, ShownOf } from '@/types/contract';
import type { ActorFor } from './actor';
import { handle, type Route } from './capability';
import type { Context } from './context';
import { changedMeanwhile, type Problem } from './problems';

/** The part of a body that names what was shown. Only the values that it names are compared. */
export function shownField(shown: z.ZodObject): { shown: z.ZodType } {
  return { shown: shown.partial().optional() };
}

/** A route's body with its `shown`. One that had nothing else to send may still send nothing. */
export function wholeBodyOf({ body, shown }: RouteContract): z.ZodType | undefined {
  if (!shown) return body;
  return body ? body.safeExtend(shownField(shown)) : z.object(shownField(shown)).nullish();
}

/** A kind of record that writes are bound to. */
export interface ShownRecord<Call, Current> {
  /**
   * Takes the lock that the write itself takes first, and gives the record as it then stands.
   * A refusal quotes the record, so this must refuse a caller who may not read it.
   */
  lock: (ctx: Context, call: Call) => Promise<Current>;
  describe: Changes<Current>;
}

export function notAsShown(changes: string[]): Problem {
  const sentences = ['Nothing was done, because this changed while you were looking', ...changes];
  return changedMeanwhile(`${sentences.join('. ')}.`);
}

type Binding<C extends RouteContract> = Parameters<typeof handle<C>>;

/** As `handle`, for a contract with `shown`: the write runs only if those values still stand. */
export function handleShown<
  C extends RouteContract & { shown: z.ZodObject },
  Current extends ShownOf<C>,
>(
  contract: C,
  record: ShownRecord<NoInfer<ParsedInputOf<C> & { actor: ActorFor<C['access']> }>, Current>,
  run: Binding<C>[1],
  options?: Binding<C>[2],
): Route {
  return handle(
    contract,
    async (ctx, call) => {
      const { shown, ...body } = (call.request.body ?? {}) as { shown?: object };
      if (shown) {
        const current = await ctx.transaction(() => record.lock(ctx, call));
        const standing = contract.shown.parse(current);
        if (!isDeepStrictEqual({ ...standing, ...shown }, standing))
          throw notAsShown(record.describe({ ...current, ...shown }, current));
      }
      return run(ctx, { ...call, body });
    },
    options,
  );
}
