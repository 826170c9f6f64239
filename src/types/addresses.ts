/** Every screen's address: the app's links, the browser's bar and links in mail all use these. */
export const tabAddresses = {
  Feed: '/jobs',
  Applications: '/applications',
  Postings: '/postings',
  Conversations: '/messages',
  Work: '/work',
  Timesheets: '/timesheets',
  Billing: '/billing',
  Queue: '/queue',
  Cases: '/cases',
  Bank: '/bank',
  Account: '/account',
} as const;

export const pageAddresses = {
  Job: '/jobs/:id',
  Application: '/applications/:id',
  SendOffer: '/applications/:id/offer',
  PostJob: '/post',
  ImportSchedule: '/import',
  Coverage: '/coverage',
  Applicants: '/postings/:id',
  Posting: '/postings/:id/details',
  EditPosting: '/postings/:id/edit',
  SavedJobs: '/saved',
  NewJobs: '/new-jobs',
  Verification: '/verification',
  Packet: '/applications/:id/packet',
  Review: '/queue/:id',
  Conversation: '/messages/:id',
  Agreement: '/agreements/:id',
  Agreements: '/agreements',
  Timesheet: '/agreements/:id/timesheet',
  LogMonth: '/agreements/:id/timesheet/month',
  OverdueTimesheets: '/cases/timesheets',
  Invoice: '/billing/:id',
  ReissueInvoice: '/billing/:id/reissue',
  Uninvoiced: '/uninvoiced',
  Books: '/books',
  LookUp: '/look-up',
  AgreementsOf: '/look-up/agreements',
  InvoicesOf: '/look-up/invoices',
  Refunds: '/cases/refunds',
  CancelledPlacements: '/cases/placements',
  Payouts: '/payouts',
  PaidAs: '/account/paid-as',
  YearlyTotals: '/bank/yearly-totals',
  BankFile: '/bank/files/:id',
  Guarantee: '/agreements/:id/guarantee',
  Claims: '/cases/claims',
  Reports: '/cases/reports',
  Report: '/cases/reports/:id',
  Deliveries: '/cases/deliveries',
  FailedJobs: '/cases/tasks',
  Moderation: '/cases/moderation',
  Profile: '/account/profile',
  PayoutDetails: '/account/bank-details',
  Passkeys: '/account/passkeys',
  Team: '/account/team',
  Notifications: '/account/notifications',
  DeleteAccount: '/account/delete',
  DemoOutbox: '/account/outbox',
  File: '/files/:id',
} as const;

/** A page that the server writes, for the postings that a facility makes public. */
export const publicJobAddress = '/public/jobs/:id';

export const addresses = { ...tabAddresses, ...pageAddresses };

export type TabName = keyof typeof tabAddresses;
export type PageName = keyof typeof pageAddresses;
export type ScreenName = TabName | PageName;

/** An `id` fills the address; other values follow it as a query string. */
type Query = Partial<Record<string, string>>;
export type ParamsOf<Name extends ScreenName> =
  (typeof addresses)[Name] extends `${string}:id${string}`
    ? { id: string } & Query
    : Query | undefined;

export type Destination = {
  [Name in ScreenName]: undefined extends ParamsOf<Name>
    ? [name: Name, params?: ParamsOf<Name>]
    : [name: Name, params: ParamsOf<Name>];
}[ScreenName];
