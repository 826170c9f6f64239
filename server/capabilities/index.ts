import type { Capability } from '../platform/capability';
import { accounts } from './accounts';
import { agreements } from './agreements';
import { billing } from './billing';
import { books } from './books';
import { chat } from './chat';
import { cover } from './cover';
import { failedJobs } from './failedJobs';
import { feed } from './feed';
import { files } from './files';
import { guarantee } from './guarantee';
import { hiring } from './hiring';
import { me } from './me';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { payouts } from './payouts';
import { platform } from './platform';
import { postings } from './postings';
import { reopening } from './reopening';
import { reports } from './reports';
import { schedules } from './schedules';
import { tabCounts } from './tabCounts';
import { taxDetails } from './taxDetails';
import { timesheets } from './timesheets';
import { verification } from './verification';

/** Sweeps and reactions run in this order. */
const parts: Capability[] = [
  platform,
  failedJobs,
  accounts,
  me,
  verification,
  reopening,
  hiring,
  postings,
  feed,
  moderation,
  chat,
  reports,
  agreements,
  cover,
  schedules,
  timesheets,
  billing,
  books,
  payouts,
  taxDetails,
  guarantee,
  notifications,
];

export const capabilities: Capability[] = [...parts, files(parts), tabCounts(parts)];
