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
  /** Those of the tickets whose receipts say that the app has left the phone. */
  findDead(ticketIds: string[]): Promise<string[]>;
}
