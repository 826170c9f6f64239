import type { DeliveryError } from './deliveryFaults';

export interface Push {
  token: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  address: string;
}

/** Called from jobs and sweeps only. Both throw when asking again later may help. */
export interface PushService {
  /** A ticket only says that the push is queued. Its receipt comes later. */
  send(push: Push): Promise<{ ticketId: string } | 'dead token'>;
  /** The tickets whose push did not arrive, by id: the app has left the phone, or why else. */
  findFailed(ticketIds: string[]): Promise<Map<string, 'dead token' | DeliveryError>>;
}
