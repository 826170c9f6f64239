export interface Mail {
  to: string;
  subject: string;
  /** Plain text, so that nothing a user wrote can become markup. */
  text: string;
  attachments?: { filename: string; content: Buffer }[];
}

/** Called from jobs only, so that an outage delays mail and fails nothing else. */
export type SendMail = (mail: Mail) => Promise<void>;
