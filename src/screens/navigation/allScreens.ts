import type { Role } from '@/types/vocabulary';
import { accountScreens } from '../account/screens';
import { billingScreens } from '../billing/screens';
import { feedScreens } from '../feed/screens';
import { hiringScreens } from '../hiring/screens';
import { postingScreens } from '../postings/screens';
import type { ScreenEntry } from '../screenEntry';

const allScreens = [
  ...feedScreens,
  ...postingScreens,
  ...hiringScreens,
  ...billingScreens,
  ...accountScreens,
];

export function screensFor(role: Role): ScreenEntry[] {
  return allScreens.filter((entry) => entry.roles.includes(role));
}
