import { createContext, use } from 'react';
import { dayAt } from '@/helpers/calendar/days';
import type { Facility } from '@/types/accounts';
import type { Day, Instant } from '@/types/fields';
import type { Account } from '@/types/me';
import { useAppSelector } from './store/createStore';

/** A context and not a selector, so that screens never see the account vanish as a session ends. */
export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('This screen needs a signed-in account.');
  return account;
}

export function useFacility(): Facility {
  const { facility } = useAccount();
  if (!facility) throw new Error('This screen is for facilities.');
  return facility;
}

function serverTime(clockOffset: number): Instant {
  return new Date(Date.now() + clockOffset).toISOString();
}

export function useNow(): Instant {
  return serverTime(useAppSelector((state) => state.session.clockOffset));
}

/** By the server's clock, in the facility's time zone or else the device's. */
export function useToday(): Day {
  return dayAt(useNow(), useAccount().facility?.timeZone);
}

/** The day at a job's facility, which decides which of its days have passed. */
export function useTodayOf({ timeZone }: { timeZone: string }): Day {
  return dayAt(useNow(), timeZone);
}
