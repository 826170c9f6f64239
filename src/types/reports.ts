import * as z from 'zod';
import { message } from './chat';
import { byId, done, pageOf, pageQuery, route } from './contract';
import { id, instant, text } from './fields';
import { sides } from './vocabulary';

const missingComplaint = 'Say what is wrong, so that the operator knows what to look for.';
export const newReport = z.object({
  reason: text(1000, missingComplaint).min(1, missingComplaint),
});

export const reportOutcomes = ['upheld', 'dismissed'] as const;
export type ReportOutcome = (typeof reportOutcomes)[number];

export const report = z.object({
  id,
  reporterSide: z.enum(sides),
  facilityName: z.string(),
  radiologistName: z.string(),
  jobTitle: z.string(),
  reason: z.string(),
  status: z.enum(['open', ...reportOutcomes]),
  decisionReason: z.string().nullable(),
  createdAt: instant,
});
export type Report = z.infer<typeof report>;
export type ReportStatus = Report['status'];

const shownReport = report.pick({ status: true });
export type ShownReport = z.infer<typeof shownReport>;

const missingReason = 'Give a reason.';
export const reportDecision = z.object({
  outcome: z.enum(reportOutcomes, 'Use upheld or dismissed.'),
  reason: text(1000, missingReason).min(1, missingReason),
});
export type ReportDecision = z.infer<typeof reportDecision>;

const reportsQuery = pageQuery.extend({
  show: z.enum(['waiting', 'all'], 'Use waiting or all.').default('waiting'),
});
export type ReportsQuery = z.output<typeof reportsQuery>;

const forEitherSide = { access: sides, params: byId, response: done } as const;
const access = ['operator'] as const;

export const reportRoutes = {
  block: route({
    ...forEitherSide,
    method: 'PUT',
    path: '/conversations/:id/block',
    summary: 'Stops messages both ways, in every conversation between its two sides',
  }),
  unblock: route({
    ...forEitherSide,
    method: 'DELETE',
    path: '/conversations/:id/block',
    summary: "Lifts the caller's side's own block",
  }),
  file: route({
    ...forEitherSide,
    method: 'POST',
    path: '/conversations/:id/reports',
    summary: 'Reports the other side, and lets the operator read the conversation so far',
    body: newReport,
  }),
  list: route({
    method: 'GET',
    path: '/reports',
    summary: 'Reports, newest first',
    access,
    query: reportsQuery,
    response: pageOf(report),
  }),
  read: route({
    method: 'GET',
    path: '/reports/:id',
    summary: 'One report',
    access,
    params: byId,
    response: report,
  }),
  listMessages: route({
    method: 'GET',
    path: '/reports/:id/messages',
    summary: "The conversation's messages up to the report, newest first",
    access,
    params: byId,
    query: pageQuery,
    response: pageOf(message),
  }),
  decide: route({
    method: 'POST',
    path: '/reports/:id/decision',
    summary: 'Upholds a report, which stops messages, or dismisses it. Either can be reversed',
    access,
    params: byId,
    body: reportDecision,
    shown: shownReport,
    response: done,
  }),
};
