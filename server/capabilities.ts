import { accounts } from './accounts';
import { notifications } from './notifications';
import { platform } from './platform';
import type { Capability } from './platform/capability';
import { agreements } from './routes/agreements';
import { billing } from './routes/billing';
import { chat } from './routes/chat';
import { feed } from './routes/feed';
import { files } from './routes/files';
import { guarantee } from './routes/guarantee';
import { hiring } from './routes/hiring';
import { me } from './routes/me';
import { moderation } from './routes/moderation';
import { payouts } from './routes/payouts';
import { postings } from './routes/postings';
import { tabCounts } from './routes/tabCounts';
import { timesheets } from './routes/timesheets';
import { verification } from './routes/verification';

/** Sweeps and reactions run in this order. */
const parts: Capability[] = [
  platform,
  accounts,
  me,
  verification,
  hiring,
  postings,
  feed,
  moderation,
  chat,
  agreements,
  timesheets,
  billing,
  payouts,
  guarantee,
  notifications,
];

export const capabilities: Capability[] = [...parts, files(parts), tabCounts(parts)];
