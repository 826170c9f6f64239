import type { FacilityDetails, RadiologistProfile } from '@/types/accounts';
import type { BankSummary, ShownBankFile, ShownRestoreCheck } from '@/types/bank';
import type { ShownClaim } from '@/types/guarantee';
import type { ShownInvoice } from '@/types/invoices';
import type { ShownRefund } from '@/types/ledger';
import type { DeletionEffects } from '@/types/me';
import type { ShownAdvert, ShownSuspension } from '@/types/moderation';
import type { ShownReport } from '@/types/reports';
import type { ShownEntry } from '@/types/timesheets';
import type { ShownItem } from '@/types/verification';
import { formatShortDay } from '../format/dates';
import { subspecialtyLabels, timeZoneLabels } from '../format/labels';
import { formatMoney } from '../format/money';
import { describeEntry } from '../format/timesheets';
import { changesIn, type Changes } from './changes';
import { formatPlace } from './job';
import { formatPay } from './pay';

const quoted = (text: string | null): string => (text ? `“${text}”` : 'none');

export const facilityChanges = changesIn<FacilityDetails>({
  Name: ({ name }) => name,
  Kind: ({ kind }) => kind,
  Place: formatPlace,
  'Time zone': ({ timeZone }) => timeZoneLabels[timeZone],
  'Billing contact': ({ billingEmail }) => billingEmail,
  'Billing address': ({ billingAddress = '' }) => quoted(billingAddress),
  'PO number': ({ poNumber = '' }) => quoted(poNumber),
});

export const profileChanges = changesIn<RadiologistProfile>({
  Name: ({ fullName }) => fullName,
  NPI: ({ npi }) => npi,
  Subspecialties: ({ subspecialties }) =>
    subspecialties.map((subspecialty) => subspecialtyLabels[subspecialty]).join(', '),
});

export const deletionChanges = changesIn<DeletionEffects>({
  'Agreements that end': ({ agreementsEnded }) => String(agreementsEnded),
  'Agreements that are cancelled': ({ agreementsCancelled }) => String(agreementsCancelled),
  'Last member of the team': ({ isLastMember }) => (isLastMember ? 'yes' : 'no'),
  'Only operator': ({ isLastOperator }) => (isLastOperator ? 'yes' : 'no'),
});

export const itemChanges = changesIn<ShownItem>({
  Status: ({ status }) => status,
  Expiry: ({ expiresOn }) => (expiresOn ? formatShortDay(expiresOn) : 'none'),
});

export const entryChanges = changesIn<ShownEntry>({
  Work: describeEntry,
  Note: ({ note }) => quoted(note),
  Status: ({ status, disputeReason }) =>
    status === 'disputed' ? `disputed (${quoted(disputeReason)})` : status,
});

export const invoiceChanges = changesIn<ShownInvoice>({
  Status: ({ status }) => status,
  Payment: ({ paymentReference }) => quoted(paymentReference),
  Received: ({ receivedCents }) => formatMoney(receivedCents),
});

export const refundChanges = changesIn<ShownRefund>({
  Refund: ({ amountCents }) => formatMoney(amountCents),
  'Sent as': ({ reference }) => quoted(reference),
});

export const dueChanges = changesIn<Pick<BankSummary, 'dueCents'>>({
  Due: ({ dueCents }) => formatMoney(dueCents),
});

export const bankFileChanges = changesIn<ShownBankFile>({
  File: ({ downloadedAt }) => (downloadedAt ? 'downloaded' : 'not downloaded'),
});

export const restoreCheckChanges = changesIn<ShownRestoreCheck>({
  'Marked as sent': ({ markedCents }) => formatMoney(markedCents),
});

export const claimChanges = changesIn<ShownClaim>({
  Status: ({ status }) => status,
  'Asks for': ({ wantsCredit }) => (wantsCredit ? 'a credit' : 'a free replacement'),
});

export const suspensionChanges = changesIn<ShownSuspension>({
  Suspension: ({ suspensionReason }) => quoted(suspensionReason),
});

const headingChanges = changesIn<ShownAdvert>({
  Title: ({ title }) => title,
  Rate: formatPay,
  Link: ({ attachmentUrl }) => attachmentUrl ?? 'none',
});

/** A posting as the operator reads it. */
export const advertChanges: Changes<ShownAdvert> = (was, now) => [
  ...headingChanges(was, now),
  ...(was.descriptionText === now.descriptionText ? [] : ['Its description was edited']),
];

export const reportChanges = changesIn<ShownReport>({ Report: ({ status }) => status });

export const reviewChanges: Changes<{ revision: number }> = (was, now) =>
  was.revision === now.revision ? [] : ['A new document or result has come in'];
