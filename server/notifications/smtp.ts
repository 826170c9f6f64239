import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { SendMail } from '../platform/mail';

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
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
  return async (mail) => {
    try {
      await transport.sendMail({ ...mail, to: { name: '', address: mail.to } });
    } catch (error) {
      // The server's own words may repeat the address, so only their codes are passed on.
      const { code, command, responseCode = 0 } = error as SmtpError;
      const isNoSuchAddress = command === 'RCPT TO' && [550, 551, 553].includes(responseCode);
      if (!isNoSuchAddress)
        throw new Error(`The mail server failed: ${code} ${responseCode} at ${command}`);
      log.warn({ responseCode }, 'The mail server refused an address for good');
    }
  };
}
