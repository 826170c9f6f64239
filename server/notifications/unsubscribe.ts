import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { addressOf } from '@/helpers/format/address';
import { id } from '@/types/fields';
import { usersIn } from '../accounts/users';
import type { Context } from '../platform/context';
import { keyedHash } from '../platform/hash';
import { noIndex, plainPage, sendPage } from '../platform/http/plainPage';
import { refreshScreens } from '../platform/notify';
import { setPreference } from './preferences';

const path = '/public/unsubscribe';
const link = z.object({ user: id, proof: z.string() });

function proofFor(ctx: Context, userId: string): string {
  return keyedHash(ctx.settings.secretKey, `unsubscribe ${userId}`).slice(0, 32);
}

/** Needs no sign-in, and can do nothing but stop this one person's alerts by mail. */
export function unsubscribeUrlOf(ctx: Context, userId: string): string {
  return `${ctx.settings.publicUrl}${path}?user=${userId}&proof=${proofFor(ctx, userId)}`;
}

async function subscriberOf(ctx: Context, query: unknown): Promise<string | undefined> {
  const { data } = link.safeParse(query);
  // Hashed once more, so that the time taken to compare them tells nothing.
  const blind = (proof: string): string => keyedHash(ctx.settings.secretKey, proof);
  if (!data || blind(data.proof) !== blind(proofFor(ctx, data.user))) return undefined;
  return (await usersIn(ctx, { userId: data.user }))[0]?.id;
}

function page(title: string, text: string, action: string): string {
  return plainPage(title, noIndex, `<h1>${title}</h1><p class="muted">${text}</p>${action}`);
}

const toSettings = `<a class="button" href="${addressOf('Notifications')}">Choose what reaches you</a>`;
const question = page(
  'Unsubscribe from job alerts?',
  'Mail about your offers, messages and pay still reaches you.',
  '<form method="post"><button class="button">Unsubscribe</button></form>',
);
const stopped = page(
  'You are unsubscribed',
  'Job alerts no longer come by e-mail. You can turn them on again at any time.',
  toSettings,
);
const unknown = page('This link does not work', 'Sign in to turn job alerts off.', toSettings);

export async function mountUnsubscribe(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(async (scope) => {
    // Mail programs post a form in either encoding, and it holds nothing that is needed.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

    // Mail scanners open every link, so opening this one only asks.
    scope.get(path, async ({ query }, reply) =>
      (await subscriberOf(ctx, query))
        ? sendPage(reply, 200, question)
        : sendPage(reply, 404, unknown),
    );
    scope.post(path, async ({ query }, reply) => {
      const userId = await subscriberOf(ctx, query);
      if (!userId) return sendPage(reply, 404, unknown);
      await setPreference(ctx, userId, { topic: 'jobAlerts', byEmail: false });
      await refreshScreens(ctx, ['account'], [{ userId }]);
      return sendPage(reply, 200, stopped);
    });
  });
}
