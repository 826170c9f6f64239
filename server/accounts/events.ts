import type { FacilityDetails, RadiologistDetails } from '@/types/accounts';
import type { BankDetails, NewBankDetails } from '@/types/bankDetails';
import type { Role } from '@/types/vocabulary';
import type { EventKind } from '../platform/events';

export interface DeletedAccount {
  userId: string;
  role: Role | null;
  facilityId: string | null;
  wasLastMember: boolean;
}

/** Announced before the account is anonymised. Each capability erases what it holds on them. */
export const accountDeleted: EventKind<DeletedAccount> = { name: 'account deleted' };

/** One session ended, or with no `sessionId` all of the user's did. */
export const accessEnded: EventKind<{ userId: string; sessionId?: string }> = {
  name: 'access ended',
};

export interface ProfileChange {
  userId: string;
  before: RadiologistDetails;
  after: RadiologistDetails;
}

export const profileChanged: EventKind<ProfileChange> = { name: 'profile changed' };

export const facilityChanged: EventKind<{
  facilityId: string;
  before: FacilityDetails;
  after: FacilityDetails;
}> = { name: 'facility changed' };

export interface PayoutDetailsChange {
  userId: string;
  before: BankDetails | undefined;
  after: NewBankDetails;
}

export const payoutDetailsChanged: EventKind<PayoutDetailsChange> = {
  name: 'payout details changed',
};
