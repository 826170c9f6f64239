import { setTimeout as sleep } from 'node:timers/promises';
import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import { androidChannel } from '@/types/notifications';
import { DeliveryError } from '../platform/deliveryFaults';
import type { PushService } from '../platform/push';

// Expo refuses payloads over 4,096 bytes, and a character can take four.
const maxBodyCharacters = 500;

const checkCredentials = 'Check the Apple and Firebase credentials of your Expo project.';
const remedies: Record<string, string> = {
  InvalidCredentials: checkCredentials,
  MismatchSenderId: checkCredentials,
  401: 'Check EXPO_ACCESS_TOKEN.',
};

/** The service's own words may name a token, so only its code is passed on. */
function refusal(code: string | number = 'no reason given'): DeliveryError {
  return new DeliveryError(
    'push',
    `The push service refused (${code}). ${remedies[code] ?? ''}`.trim(),
  );
}

function failureIn({ details }: ExpoPushErrorReceipt): 'dead token' | DeliveryError {
  return details?.error === 'DeviceNotRegistered' ? 'dead token' : refusal(details?.error);
}

export function expoPush(accessToken?: string, timeoutMilliseconds = 20_000): PushService {
  // A call that was given up on would keep its place under the SDK's limit, and six would block all.
  const expo = new Expo({ accessToken, maxConcurrentRequests: Infinity });

  /** The SDK has no setting for this, and waits five minutes for an answer. */
  async function inTime<Answer>(call: Promise<Answer>): Promise<Answer> {
    const givingUp = sleep(timeoutMilliseconds, undefined, { ref: false }).then(() => {
      throw new Error('Timed out.');
    });
    try {
      return await Promise.race([call, givingUp]);
    } catch (error) {
      const { statusCode } = error as { statusCode?: number };
      throw statusCode
        ? refusal(statusCode)
        : new DeliveryError('push', 'The push service cannot be reached, or does not answer.');
    }
  }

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
      const failure = ticket ? failureIn(ticket) : refusal();
      if (failure === 'dead token') return failure;
      throw failure;
    },
    async findFailed(ticketIds) {
      const failed = new Map<string, 'dead token' | DeliveryError>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        const receipts = await inTime(expo.getPushNotificationReceiptsAsync(chunk));
        for (const [id, receipt] of Object.entries(receipts))
          if (receipt.status === 'error') failed.set(id, failureIn(receipt));
      }
      return failed;
    },
  };
}
