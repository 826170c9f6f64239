import type { ScreenName } from '@/types/addresses';
import type { Role } from '@/types/vocabulary';
import type { Person, RecordName } from './scene';

/** The name of what to tap, or a field's label and what to type. The layout is checked after each. */
export type Step = string | RegExp | [label: string, text: string];

export interface Visit {
  /** Fills the address's `:id`. */
  id?: RecordName;
  as?: Person;
  /** A sheet that lacks the next step's target is closed first. */
  steps?: Step[];
}

/** The record that a screen shows unless its visit names one, by what precedes `:id`. */
export const usualRecords: Record<string, RecordName> = {
  '/jobs/': 'openJob',
  '/postings/': 'posting',
  '/applications/': 'applied',
  '/messages/': 'conversation',
  '/agreements/': 'working',
  '/billing/': 'invoice',
  '/queue/': 'review',
  '/cases/reports/': 'report',
  '/files/': 'file',
  '/bank/files/': 'bankFile',
};

const pastedSchedule = [
  'Date,Shift,Site,Start,End,Rate per shift',
  '2099-04-05,Day general and fluoroscopy,Main campus,8:00 AM,4:00 PM,3200',
  '2099-04-06,Night,Remote,,,',
  '2099-04-31,Night,Remote,,,',
].join('\n');

/** A screen that is not named here is opened once. Name it to reach its sheets and other states. */
export const visits: Record<Role, Partial<Record<ScreenName, Visit[]>>> = {
  facility: {
    PostJob: [
      {
        steps: [
          'Shift',
          'Weekend, holiday and call rates',
          ['Weekend shift', '12,500.50'],
          ['Extra wRVU', '45'],
          'Per-read',
          'By modality',
          ['CT', '45.50'],
          'Add a modality',
        ],
      },
      {
        steps: [
          'Publish',
          ['Rate', '300'],
          /^Dates:/,
          'Rotation',
          /^State:/,
          'Details',
          'Preview',
          /^Description, file or link/,
          'Remote',
          'Patients in further states',
          /^Daily start time/,
          '7:00 AM',
          'Part-time',
          'Shift',
          'Per-read',
          'Permanent',
          ['Rate', '500,000'],
        ],
      },
    ],
    Applicants: [
      { steps: ['Close', /^Duplicate/, 'Invite', /^Share/, 'Close and repost'] },
      { id: 'shared' },
      { id: 'draft' },
    ],
    Application: [{}, { id: 'offered' }],
    ImportSchedule: [
      {
        steps: [
          'Paste rows',
          ['Rows', pastedSchedule],
          'Read the rows',
          /^Publish/,
          'Check the columns',
          /^Change Night/,
        ],
      },
    ],
    Coverage: [{ steps: ['Quarter', 'Any dates'] }],
    EditPosting: [{ id: 'withRates', steps: ['Another holiday', 'Details'] }],
    SendOffer: [
      { id: 'appliedWithRates' },
      {},
      { id: 'appliedForSome' },
      { id: 'appliedPartTime' },
      { id: 'appliedPerRead' },
      { id: 'appliedForGood' },
    ],
    Agreement: [
      { id: 'unsigned', steps: ['Sign agreement', 'Cancel agreement'] },
      { id: 'placed' },
    ],
    Timesheets: [{ steps: ['Disputed'] }],
    Timesheet: [{ steps: [/^Dispute /] }],
    Guarantee: [{ id: 'placed', steps: [/^Their last day/] }, { id: 'claimed' }],
  },
  radiologist: {
    Feed: [{ steps: ['Type', 'State', 'Minimum rate', 'Dates'] }],
    Job: [
      { steps: ['Apply', 'Calendar'] },
      { id: 'week', steps: ['Apply'] },
      { id: 'withRates', steps: ['Apply'] },
    ],
    Application: [{}, { id: 'offered', steps: ['Decline', 'Accept offer'] }],
    Conversation: [
      {
        id: 'talk',
        steps: [/^Report /, /^Block /, 'Block', /^Unblock /, ['Message', 'Hello again']],
      },
    ],
    Timesheet: [{ id: 'byModality', steps: ['Log work', 'CT'] }, { steps: ['Log work'] }],
    LogMonth: [
      {},
      {
        id: 'byModality',
        steps: [
          'Paste rows',
          ['Rows', 'Date,Modality,Radiologist\n4/5,CT,Dana Testwell\n4/5,CT,Omar Sampleton'],
          'Read the rows',
          'Check the columns',
        ],
      },
    ],
    Verification: [
      {},
      { as: 'unverified', steps: [/^Upload.*licence/i, /: Selfie/i, 'Add a state'] },
    ],
    PayoutDetails: [
      {
        steps: [
          'Change bank details',
          ['Account holder', 'Dana Testwell'],
          ['Routing number', '999999992'],
          ['Account number', '000123456789'],
          'Save',
        ],
      },
    ],
    PaidAs: [{ steps: [["Company's legal name (optional)", 'Testwell Night Reads, PLLC']] }],
    Passkeys: [{ steps: ['Add a passkey'] }],
  },
  operator: {
    Queue: [{ steps: ['Decided'] }],
    Review: [{ steps: ['Reject'] }, { id: 'namesake' }, { id: 'approvedId', steps: ['Reopen'] }],
    Report: [{ steps: ['Dismiss', 'Uphold', ['Reason', 'Seen.'], 'Uphold report'] }],
    Invoice: [
      { steps: ['Record a payment'] },
      { id: 'monthly' },
      { id: 'overpaid' },
      { id: 'paidShort', steps: [/^Write off/] },
    ],
    ReissueInvoice: [{ id: 'monthly', steps: ['Continue'] }],
    Refunds: [{ steps: ['Mark as sent'] }],
    LookUp: [{ steps: ['Facilities', 'Agreements'] }],
    Bank: [
      { steps: ['Finish the check', /^Marked/, 'Files'] },
      { steps: ['Import returns', /^Held/, 'Enter bank details'] },
    ],
    Claims: [{ steps: [/^Refuse/] }],
    OverdueTimesheets: [{ steps: [/^Reject/] }, { steps: [/^Confirm /] }],
    Moderation: [{ steps: [/^Take down/, 'Facilities', /^Suspend/] }],
  },
};

/** What shows before there is a role, and so has no address. */
export const entrances: Record<string, Visit> = {
  SignIn: { steps: ['Send code', ['E-mail', 'someone@example.com'], 'Send code'] },
  FacilityOnboarding: { as: 'newcomer', steps: [/^Facility/, 'Continue'] },
  RadiologistOnboarding: {
    as: 'newcomer',
    steps: [
      /^Radiologist/,
      ['Full name', 'Robin Trialson, MD'],
      ['NPI', '1245319599'],
      'Neuro',
      /^Licence states/,
      'California',
      'Continue',
    ],
  },
};
