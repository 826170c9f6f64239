export interface Mail {
  to: string;
  subject: string;
  /** Plain text, so that nothing a user wrote can become markup. */
  text: string;
  attachments?: { filename: string; content: Buffer }[];
  /** A POST to it stops this kind of mail, as RFC 8058 describes. */
  unsubscribeUrl?: string;
}

/**
 * Called from jobs only, so that an outage delays mail and fails nothing else. Only a refusal of
 * the recipient is an answer. Any other throws, so that the job is tried again.
 */
export type SendMail = (mail: Mail) => Promise<'sent' | 'no such recipient'>;
