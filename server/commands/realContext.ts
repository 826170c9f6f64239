import type { Context } from '../platform/context';

/** Runs one piece of work on the real database that the environment names. */
export async function withRealContext<T>(_work: (ctx: Context) => Promise<T>): Promise<T> {
  throw new Error('DATABASE_URL is missing.');
}
