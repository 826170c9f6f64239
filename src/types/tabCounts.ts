import * as z from 'zod';
import { addresses, type ScreenName } from './addresses';
import { route } from './contract';
import { roles } from './vocabulary';

export const tabCounts = z.partialRecord(z.enum(Object.keys(addresses) as ScreenName[]), z.int());
export type TabCounts = z.infer<typeof tabCounts>;

export const tabCountsRoute = route({
  method: 'GET',
  path: '/tab-counts',
  summary: 'How many things wait for the caller on each screen',
  access: roles,
  response: tabCounts,
});
