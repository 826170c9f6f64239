import * as z from 'zod';
import { badCursor, byId, pageOf, pageQuery, route } from './contract';
import { day, id, instant, line, state } from './fields';
import { fileInfo } from './files';
import { exclusionRow, registryRecord } from './outsideRecords';
import { itemKinds, itemStatuses, packetStatus } from './packets';

export const itemName = z.object({ id, kind: z.enum(itemKinds), licenceState: state.nullable() });
export type ItemName = z.infer<typeof itemName>;

/** An item as facilities see it. `file` and `expiresOn` are what the operator approved. */
const packetItem = itemName.extend({
  userId: id,
  status: z.enum(itemStatuses),
  fileRef: id.nullable(),
  file: fileInfo.nullable(),
  expiresOn: day.nullable(),
  checkedAt: instant.nullable(),
});
export type PacketItem = z.infer<typeof packetItem>;

/** A submission to an approved item is a renewal or a replacement, and leaves its status alone. */
const ownItem = packetItem.extend({
  submittedFile: fileInfo.nullable(),
  submittedExpiresOn: day.nullable(),
  queuedAt: instant.nullable(),
  reason: z.string().nullable(),
});
export type OwnItem = z.infer<typeof ownItem>;

export const shownItem = ownItem.pick({ status: true, expiresOn: true });
export type ShownItem = z.infer<typeof shownItem>;

const ownPacket = z.object({ status: packetStatus, items: z.array(ownItem) });
export type OwnPacket = z.infer<typeof ownPacket>;

const applicantPacket = z.object({
  fullName: z.string(),
  npi: z.string(),
  status: packetStatus,
  items: z.array(packetItem),
});
export type ApplicantPacket = z.infer<typeof applicantPacket>;

const identityShare = z.object({ id, name: z.string(), isShared: z.boolean() });
export type IdentityShare = z.infer<typeof identityShare>;
const identityShares = z.object({ facilities: z.array(identityShare) });

const queueEntry = itemName.extend({
  fullName: z.string(),
  status: z.enum(itemStatuses),
  queuedAt: instant.nullable(),
});
export type QueueEntry = z.infer<typeof queueEntry>;

const review = ownItem.extend({
  revision: z.int(),
  fullName: z.string(),
  npi: z.string(),
  idFile: fileInfo.nullable(),
  selfieFile: fileInfo.nullable(),
  registryRecord: registryRecord.nullable(),
  exclusionHits: z.array(exclusionRow),
  /** It holds a decision that the operator can take back. */
  canReopen: z.boolean(),
});
export type Review = z.infer<typeof review>;

export const missingFile = 'Choose a file.';
const submission = z.object({
  fileRef: z.guid(missingFile).toLowerCase(),
  expiresOn: day.optional(),
});
export type Submission = z.infer<typeof submission>;

export const approval = z.object({ revision: z.int('Send the revision that you reviewed.') });
export const rejection = approval.extend({
  reason: line(500, 'Say what is wrong, so that they can put it right.'),
});
const decided = z.object({ nextId: id.nullable() });

export const queueQuery = pageQuery.extend({
  cursor: z
    .string()
    .regex(/^\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, badCursor)
    .optional(),
});

const own = { access: ['radiologist'], response: ownPacket } as const;

export const packetRoutes = {
  read: route({ ...own, method: 'GET', path: '/packet', summary: "The caller's checklist" }),
  submit: route({
    ...own,
    method: 'POST',
    path: '/packet/items/:id/document',
    summary: 'Sends a file for review. A licence also needs expiresOn',
    params: byId,
    body: submission,
  }),
  addLicence: route({
    ...own,
    method: 'POST',
    path: '/packet/licences',
    summary: 'Adds a state to the checklist',
    body: z.object({ state }),
  }),
  removeLicence: route({
    ...own,
    method: 'DELETE',
    path: '/packet/licences/:id',
    summary: 'Removes a state and its licence',
    params: byId,
    shown: shownItem,
  }),
  recheckNpi: route({
    ...own,
    method: 'POST',
    path: '/packet/npi-check',
    summary: 'Asks the registry again after a rejection',
  }),
  listShares: route({
    method: 'GET',
    path: '/packet/identity-shares',
    summary: 'The facilities that the caller has signed with, and which may see the ID and selfie',
    access: ['radiologist'],
    response: identityShares,
  }),
  setShare: route({
    method: 'PUT',
    path: '/packet/identity-shares/:id',
    summary: 'Shows the ID and selfie to a facility, or stops showing them',
    access: ['radiologist'],
    params: byId,
    body: z.object({ isShared: z.boolean('Give true or false.') }),
    response: identityShares,
  }),
  readApplicant: route({
    method: 'GET',
    path: '/applications/:id/packet',
    summary: "An applicant's packet",
    access: ['facility'],
    params: byId,
    response: applicantPacket,
  }),
  downloadApplicant: route({
    method: 'GET',
    path: '/applications/:id/packet/zip',
    summary: "An applicant's documents as one ZIP, with a cover sheet of statuses and dates",
    access: ['facility'],
    params: byId,
    response: z.unknown(),
    givesFile: ['application/zip'],
  }),
};

/** An older list has missed an edition, and clears nobody. */
export const maxListAgeDays = 45;

export const exclusionListState = z.object({
  /** When its file was last modified. Null until a list is loaded. */
  publishedAt: instant.nullable(),
  isCurrent: z.boolean(),
});
export type ExclusionListState = z.infer<typeof exclusionListState>;

export const queueRoutes = {
  readExclusionList: route({
    method: 'GET',
    path: '/exclusion-list',
    summary: "The exclusion list's date, and whether it is recent enough to clear anyone",
    access: ['operator'],
    response: exclusionListState,
  }),
  list: route({
    method: 'GET',
    path: '/verification-items',
    summary: 'The items that await review, oldest first',
    access: ['operator'],
    query: queueQuery,
    response: pageOf(queueEntry),
  }),
  read: route({
    method: 'GET',
    path: '/verification-items/:id',
    summary: 'One item, with all that is needed to judge it',
    access: ['operator'],
    params: byId,
    response: review,
  }),
  approve: route({
    method: 'POST',
    path: '/verification-items/:id/approve',
    summary: 'Approves an item; 409 if it has changed since that revision',
    access: ['operator'],
    params: byId,
    body: approval,
    response: decided,
  }),
  reject: route({
    method: 'POST',
    path: '/verification-items/:id/reject',
    summary: 'Rejects an item; 409 if it has changed since that revision',
    access: ['operator'],
    params: byId,
    body: rejection,
    response: decided,
  }),
};
