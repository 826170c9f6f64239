import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Message, ThreadEntry } from '@/types/chat';
import type { Day, Instant } from '@/types/fields';
import type { HiringStep } from '@/types/hiringSteps';
import type { HeldMessage } from '@/types/outbox';
import { dayAt, daysBetween } from '../calendar/days';
import { formatDay, formatShortDay } from '../format/dates';
import { formatCount } from '../format/money';

export const stepLabels: Record<HiringStep, string> = {
  applied: 'Application sent',
  applicationWithdrawn: 'Application withdrawn',
  applicantDeclined: 'Application not taken further',
  offerSent: 'Offer sent',
  offerRevised: 'Offer revised',
  offerWithdrawn: 'Offer withdrawn',
  offerExpired: 'Offer expired',
  offerAccepted: 'Offer accepted',
  offerDeclined: 'Offer declined',
  facilitySigned: 'The facility signed the agreement',
  radiologistSigned: 'The radiologist signed the agreement',
  agreementCancelled: 'Agreement cancelled',
  agreementEnded: 'Agreement ended',
};

export const removedAttachment = 'Attachment removed';

/** "4:30 PM", in the device's time zone. */
export function formatTime(moment: Instant): string {
  return format(parseISO(moment), 'h:mm a');
}

/** Heads a day's messages: "Today", "Yesterday" or "Mon Mar 8". */
export function formatThreadDay(day: Day, today: Day): string {
  return ['Today', 'Yesterday'][daysBetween(day, today)] ?? formatDay(day, today);
}

/** The time if it was today, or else the day. */
export function formatActivity(moment: Instant, today: Day): string {
  const day = dayAt(moment);
  return day === today ? formatTime(moment) : formatShortDay(day, today);
}

/** A colleague goes by their address, since the whole team shares the facility's name. */
export function formatSender(message: Message, readerId: string): string {
  return message.senderId === readerId ? 'You' : (message.senderEmail ?? message.senderName);
}

export function formatPreview(entry: ThreadEntry, readerId: string): string {
  if (entry.kind === 'step') return stepLabels[entry.step];
  const text = entry.body.replace(/\s+/g, ' ') || (entry.attachment?.name ?? removedAttachment);
  return entry.senderId === readerId ? `You: ${text}` : text;
}

/** What came while the reader was scrolled up. */
export function formatUnseen(entries: ThreadEntry[]): string {
  const messages = entries.filter(({ kind }) => kind === 'message').length;
  return messages > 0
    ? formatCount(messages, 'new message')
    : formatCount(entries.length, 'update');
}

export function formatUnsent(held: HeldMessage[]): string | undefined {
  const refused = held.filter(({ refusal }) => refusal !== undefined).length;
  if (refused > 0) return `${formatCount(refused, 'message')} not sent`;
  return held.length > 0 ? `${formatCount(held.length, 'message')} waiting to send` : undefined;
}
