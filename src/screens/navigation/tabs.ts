import type { IconName } from '@/components/primitives/Icon';
import {
  addresses,
  type PageName,
  type ParamsOf,
  type ScreenName,
  type TabName,
} from '@/types/addresses';
import type { Role } from '@/types/vocabulary';
import type { ScreenEntry } from '../screenEntry';
import { screensFor } from './allScreens';

/** In the order in which they appear. A role's first tab is its home. */
const tabLooks: { name: TabName; label: string; icon: IconName }[] = [
  { name: 'Feed', label: 'Jobs', icon: 'search' },
  { name: 'Postings', label: 'Postings', icon: 'clipboard' },
  { name: 'Queue', label: 'Queue', icon: 'inbox' },
  { name: 'Cases', label: 'Cases', icon: 'flag' },
  { name: 'Applications', label: 'Applications', icon: 'file-text' },
  { name: 'Conversations', label: 'Messages', icon: 'message-circle' },
  { name: 'Work', label: 'Work', icon: 'clock' },
  { name: 'Timesheets', label: 'Timesheets', icon: 'clock' },
  { name: 'Billing', label: 'Billing', icon: 'credit-card' },
  { name: 'Bank', label: 'Bank', icon: 'dollar-sign' },
  { name: 'Account', label: 'Account', icon: 'user' },
];

type PageWithoutId = {
  [Name in PageName]: undefined extends ParamsOf<Name> ? Name : never;
}[PageName];

export interface NavEntry {
  name: TabName | PageWithoutId;
  label: string;
  icon: IconName;
}

/** Pages that the sidebar lists after a tab. A phone's tab bar has no room for them. */
const sidebarPages: (NavEntry & { after: TabName })[] = [
  { name: 'Coverage', label: 'Coverage', icon: 'calendar', after: 'Postings' },
  { name: 'Agreements', label: 'Agreements', icon: 'edit-3', after: 'Conversations' },
];

export type Tab = Omit<ScreenEntry, 'name'> & (typeof tabLooks)[number];

export function tabsFor(role: Role): Tab[] {
  const screens = screensFor(role);
  return tabLooks.flatMap((look) =>
    screens.filter(({ name }) => name === look.name).map((entry) => ({ ...entry, ...look })),
  );
}

export function sidebarFor(role: Role): NavEntry[] {
  const names = new Set(screensFor(role).map(({ name }) => name));
  return tabsFor(role).flatMap((tab): NavEntry[] => [
    tab,
    ...sidebarPages.filter(({ name, after }) => after === tab.name && names.has(name)),
  ]);
}

/** Pages lie under the tab whose address theirs starts with. These tabs have more. */
const otherPrefixes: Partial<Record<ScreenName, string[]>> = {
  Feed: [addresses.SavedJobs, addresses.NewJobs],
  Postings: [addresses.PostJob, addresses.Applications],
  Work: [addresses.Agreements, addresses.Payouts],
  Billing: [addresses.Uninvoiced, addresses.Books, addresses.LookUp],
  Account: [addresses.Verification],
};

/** For a page that was opened by its address: the tab that it lies under. */
export function tabAbove(name: string, tabs: NavEntry[]): ScreenName | undefined {
  const address: string | undefined = addresses[name as ScreenName];
  return tabs.find((tab) =>
    [addresses[tab.name], ...(otherPrefixes[tab.name] ?? [])].some((prefix) =>
      address?.startsWith(prefix),
    ),
  )?.name;
}
