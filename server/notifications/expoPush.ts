import { setTimeout as sleep } from 'node:timers/promises';
import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { androidChannel } from '@/types/notifications';
import type { PushService } from '../platform/push';

// Expo refuses payloads over 4,096 bytes, and a character can take four.
const maxBodyCharacters = 500;

/** The SDK has no setting for this, and would wait five minutes for an answer. */
function inTime<Answer>(call: Promise<Answer>): Promise<Answer> {
  const givingUp = sleep(20_000, undefined, { ref: false }).then(() => {
    throw new Error('The push service did not answer.');
  });
  return Promise.race([call, givingUp]);
}

function isDead(answer: ExpoPushTicket | ExpoPushReceipt): boolean {
  return answer.status === 'error' && answer.details?.error === 'DeviceNotRegistered';
}

export function expoPush(accessToken?: string): PushService {
  const expo = new Expo({ accessToken });
  return {
    async send({ token, title, body, address }) {
      const [ticket] = await inTime(
        expo.sendPushNotificationsAsync([
          {
            to: token,
            title,
            body: [...body].slice(0, maxBodyCharacters).join(''),
            data: { address },
            sound: 'default',
            channelId: androidChannel,
            // A sleeping Android phone puts off anything less.
            priority: 'high',
          },
        ]),
      );
      if (ticket?.status === 'ok') return { ticketId: ticket.id };
      if (ticket && isDead(ticket)) return 'dead token';
      // The ticket's own message names the token, which must stay out of the log.
      throw new Error(`The push service refused a message: ${ticket?.details?.error}`);
    },
    async findDead(ticketIds) {
      const dead: string[] = [];
      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        const receipts = await inTime(expo.getPushNotificationReceiptsAsync(chunk));
        dead.push(
          ...Object.entries(receipts)
            .filter(([, receipt]) => isDead(receipt))
            .map(([id]) => id),
        );
      }
      return dead;
    },
  };
}
