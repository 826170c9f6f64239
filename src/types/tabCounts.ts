import * as z from 'zod';
import { tabAddresses, type TabName } from './addresses';
import { route } from './contract';
import { roles } from './vocabulary';

export const tabCounts = z.partialRecord(z.enum(Object.keys(tabAddresses) as TabName[]), z.int());
export type TabCounts = z.infer<typeof tabCounts>;

export const tabCountsRoute = route({
  method: 'GET',
  path: '/tab-counts',
  summary: 'How many things wait for the caller under each tab',
  access: roles,
  response: tabCounts,
});
