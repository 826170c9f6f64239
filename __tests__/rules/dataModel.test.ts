import { expect, test } from 'vitest';
import { user } from '@/types/accounts';
import { agreement } from '@/types/agreements';
import { application } from '@/types/applications';
import { conversation, message } from '@/types/chat';
import { claim } from '@/types/guarantee';
import { invoice } from '@/types/invoices';
import { account } from '@/types/me';
import { offer } from '@/types/offers';
import { payout } from '@/types/payouts';
import { posting } from '@/types/postings';
import { timesheetEntry } from '@/types/timesheets';
import { packetRoutes } from '@/types/verification';

test.each([
  ['user', user, 'id email role facilityId createdAt deletedAt'],
  [
    'radiologist',
    account.shape.radiologist.unwrap(),
    'userId fullName npi subspecialties licenceStates payoutAccountRef packetStatus',
  ],
  [
    'verification item',
    packetRoutes.read.response.shape.items.element,
    'id userId kind status fileRef expiresOn licenceState reason checkedAt',
  ],
  ['facility', account.shape.facility.unwrap(), 'id name kind state billingEmail memberIds'],
  [
    'posting',
    posting,
    'id facilityId type title subspecialties state modalities rateCents rateUnit startOn endOn descriptionText attachmentRef attachmentUrl status createdAt',
  ],
  ['application', application, 'id postingId radiologistId note status createdAt'],
  ['conversation', conversation, 'id applicationId participantIds lastMessageAt'],
  ['message', message, 'id conversationId senderId body attachmentRef sentAt'],
  ['offer', offer, 'id applicationId rateCents rateUnit startOn terms feeCents status sentAt'],
  ['agreement', agreement, 'id offerId pdfRef facilitySignedAt radiologistSignedAt status'],
  ['timesheet entry', timesheetEntry, 'id agreementId workDate hours reads status disputeReason'],
  ['invoice', invoice, 'id facilityId kind periodMonth lineTotalCents feeCents status'],
  ['payout', payout, 'id radiologistId agreementId periodMonth amountCents status'],
  ['guarantee claim', claim, 'id agreementId reason openedAt status'],
])('the %s keeps the field names that outside scripts rely on', (_name, contract, fields) => {
  expect(Object.keys(contract.shape)).toEqual(expect.arrayContaining(fields.split(' ')));
});

test('a user kept on a device without deletedAt still opens', () => {
  const kept = {
    id: crypto.randomUUID(),
    email: 'a@example.com',
    role: null,
    facilityId: null,
    createdAt: '2027-01-01T00:00:00Z',
  };
  expect(user.parse(kept)).toEqual({ ...kept, deletedAt: null });
});
