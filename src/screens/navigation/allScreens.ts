import type { Role } from '@/types/vocabulary';
import { accountScreens } from '../account/screens';
import { agreementScreens } from '../agreements/screens';
import { billingScreens } from '../billing/screens';
import { caseScreens } from '../cases/screens';
import { chatScreens } from '../chat/screens';
import { feedScreens } from '../feed/screens';
import { fileScreens } from '../files/screens';
import { guaranteeScreens } from '../guarantee/screens';
import { hiringScreens } from '../hiring/screens';
import { moderationScreens } from '../moderation/screens';
import { notificationScreens } from '../notifications/screens';
import { payoutScreens } from '../payouts/screens';
import { postingScreens } from '../postings/screens';
import { reportScreens } from '../reports/screens';
import type { ScreenEntry } from '../screenEntry';
import { timesheetScreens } from '../timesheets/screens';
import { verificationScreens } from '../verification/screens';

const allScreens = [
  feedScreens,
  postingScreens,
  hiringScreens,
  verificationScreens,
  chatScreens,
  agreementScreens,
  timesheetScreens,
  billingScreens,
  payoutScreens,
  guaranteeScreens,
  moderationScreens,
  reportScreens,
  fileScreens,
  caseScreens,
  notificationScreens,
  accountScreens,
].flat();

export function screensFor(role: Role): ScreenEntry[] {
  return allScreens.filter((entry) => entry.roles.includes(role));
}
