import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { Client } from './client';

/** What the server says of one recipient: a refusal such as "550 No such user", or a mishap. */
type Answer = `${number} ${string}` | 'hangs' | 'takes it, then fails';

function refusal(answer: string) {
  return Object.assign(new Error(answer.slice(4)), { responseCode: parseInt(answer) });
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailServer() {
  const received: { to: string; raw: string }[] = [];
  const answers = new Map<string, Answer>([['nobody@example.com', '550 No such user']]);
  const tried: string[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      tried.push(address);
      const answer = answers.get(address) ?? '';
      if (answer !== 'hangs') done(parseInt(answer) ? refusal(answer) : null);
    },
    async onData(stream, { envelope }, done) {
      // A sender that is killed leaves its message unfinished.
      const raw = await text(stream).catch(() => null);
      if (raw === null) return;
      const to = envelope.rcptTo[0]!.address;
      received.push({ to, raw });
      done(answers.get(to) === 'takes it, then fails' ? refusal('451 4.3.0 Try again') : null);
    },
  });
  // A killed sender resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Takes the next sign-in code for an address, waiting for it to arrive. */
  async function takeCode(email: string) {
    for (let waited = 0; waited < 60_000; waited += 50) {
      const index = received.findIndex(
        ({ to, raw }) => to === email && raw.includes('Your code is'),
      );
      if (index >= 0) return /Your code is (\d{6})/.exec(received.splice(index, 1)[0]!.raw)![1]!;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    throw new Error(`No code reached ${email}.`);
  }

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    received,
    answers,
    triesFor: (email: string) => tried.filter((address) => address === email).length,
    takeCode,
    async signIn(url: string, email: string) {
      await new Client(url).post('/auth/code', { email });
      return Client.signIn(url, email, await takeCode(email));
    },
    stop: () => new Promise<void>((resolve) => server.close(() => resolve())),
  };
}

/** All that `serve` needs but its database, mail server and storage. Nothing leaves loopback. */
export const serveSettings = {
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'http://localhost:0',
  SECRET_KEY: 'a made-up key for tests, of enough length',
  MAIL_FROM: 'Marketplace <mail@example.com>',
  PAYMENT_INSTRUCTIONS: 'Made-up payment instructions.',
  ACH_COMPANY_NAME: 'TEST MARKETPLACE',
  ACH_COMPANY_ID: '1000000000',
  ACH_BANK_NAME: 'MADE-UP BANK',
  ACH_BANK_ROUTING: '999999992',
  NPI_REGISTRY_URL: 'http://127.0.0.1:9/',
  EXCLUSION_LIST_URL: 'http://127.0.0.1:9/',
  EXPO_BASE_URL: 'http://127.0.0.1:9',
};

/** Runs a command to its end. Gives its output, or rejects with it. */
export async function runCommand([program, ...args]: string[], env = {}) {
  const { stdout } = await promisify(execFile)(program!, args, {
    env: { PATH: process.env.PATH, ...env },
  });
  return stdout;
}
