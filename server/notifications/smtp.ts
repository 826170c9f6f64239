import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { DeliveryError } from '../platform/deliveryFaults';
import type { SendMail } from '../platform/mail';

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
  response?: string;
}

/** RFC 3463 and 7505: no such mailbox or domain, bad syntax, moved, takes no mail, disabled. */
const recipientStatuses = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
const unknownRecipient =
  /(no such|unknown|invalid) (user|recipient|mailbox)|(user|recipient|mailbox) (unknown|not found)|unroute?able address/i;

function statusOf({ response = '' }: SmtpError): string | undefined {
  return /^\d{3}[ -]#?([45]\.\d{1,3}\.\d{1,3})\b/.exec(response)?.[1];
}

/** Servers also refuse a sender or a relay at RCPT TO, and with the same 550 or 553. */
function refusesRecipient(error: SmtpError): boolean {
  const { command, responseCode = 0, response = '' } = error;
  const words = response.replace(/\S*@\S*/g, '');
  if (command !== 'RCPT TO' || responseCode < 500 || /sender/i.test(words)) return false;
  const status = statusOf(error);
  return status ? recipientStatuses.includes(status) : unknownRecipient.test(words);
}

/** The server's own words may repeat the address, so only its codes are passed on. */
function causeOf(error: SmtpError): string {
  const { code, command, responseCode } = error;
  if (!responseCode) return `The mail server cannot be reached, or does not answer (${code}).`;
  const answer = `${[responseCode, statusOf(error)].join(' ').trim()} at ${command}`;
  if (responseCode < 500) return `The mail server put a message off (${answer}).`;
  return code === 'EAUTH'
    ? `The mail server refused the sign-in (${answer}). Check SMTP_URL.`
    : `The mail server refused to send (${answer}). Check SMTP_URL and MAIL_FROM.`;
}

export function smtpMail(url: string, from: string, log: Logger): SendMail {
  const { hostname, searchParams } = new URL(url);
  const isLocal = ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
  const transport = createTransport(
    // Mail carries sign-in codes, so it leaves this machine encrypted unless the URL says otherwise.
    {
      url,
      requireTLS: !isLocal && !searchParams.has('requireTLS'),
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 30_000,
    },
    { from, disableFileAccess: true, disableUrlAccess: true },
  );
  return async ({ to, unsubscribeUrl, ...mail }) => {
    const headers = unsubscribeUrl
      ? {
          // Left on one line, since some mail programs miss the link in a folded header.
          'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        }
      : undefined;
    try {
      await transport.sendMail({ ...mail, headers, to: { name: '', address: to } });
      return 'sent';
    } catch (thrown) {
      const error = thrown as SmtpError;
      if (!refusesRecipient(error)) throw new DeliveryError('mail', causeOf(error));
      log.warn({ responseCode: error.responseCode }, 'The mail server refused an address for good');
      return 'no such recipient';
    }
  };
}
