import { accounts } from './accounts';
import { agreements } from './agreements';
import { billing } from './billing';
import { notifications } from './notifications';
import { platform } from './platform';
import type { Capability } from './platform/capability';
import { feed } from './routes/feed';
import { hiring } from './routes/hiring';
import { me } from './routes/me';
import { postings } from './routes/postings';
import { tabCounts } from './routes/tabCounts';

/** Sweeps run in this order. */
const parts: Capability[] = [
  platform,
  accounts,
  me,
  hiring,
  postings,
  feed,
  agreements,
  billing,
  notifications,
];

export const capabilities: Capability[] = [...parts, tabCounts(parts)];
