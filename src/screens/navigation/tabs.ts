import type { IconName } from '@/components/primitives/Icon';
import { addresses, type ScreenName, type TabName } from '@/types/addresses';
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

export type Tab = Omit<ScreenEntry, 'name'> & (typeof tabLooks)[number];

export function tabsFor(role: Role): Tab[] {
  const screens = screensFor(role);
  return tabLooks.flatMap((look) =>
    screens.filter(({ name }) => name === look.name).map((entry) => ({ ...entry, ...look })),
  );
}

/** Pages lie under the tab whose address theirs starts with. These tabs have more. */
const otherPrefixes: Partial<Record<TabName, string[]>> = {
  Feed: [addresses.SavedJobs, addresses.NewJobs],
  Postings: [addresses.PostJob, addresses.Applications],
  Work: [addresses.Agreements, addresses.Payouts],
  Timesheets: [addresses.Agreements],
  Account: [addresses.Verification],
};

/** For a page that was opened by its address: the tab that it lies under. */
export function tabAbove(name: string, tabs: Tab[]): TabName | undefined {
  const address: string | undefined = addresses[name as ScreenName];
  return tabs.find((tab) =>
    [addresses[tab.name], ...(otherPrefixes[tab.name] ?? [])].some((prefix) =>
      address?.startsWith(prefix),
    ),
  )?.name;
}
