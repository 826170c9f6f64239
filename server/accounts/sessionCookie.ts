import type { FastifyReply, FastifyRequest } from 'fastify';
import { apiPrefix } from '@/types/contract';
import type { Context } from '../platform/context';
import { refused } from '../platform/problems';
import { sessionDays } from './sessions';

const cookieName = 'session';

function isFromOwnPage(ctx: Context, { headers, host }: FastifyRequest): boolean {
  const { origin = '' } = headers;
  return (
    origin === ctx.settings.publicUrl || (URL.canParse(origin) && new URL(origin).host === host)
  );
}

/** The web app keeps its session where scripts cannot read it. Other clients send the token. */
export function setSessionCookie(ctx: Context, reply: FastifyReply, token: string): void {
  if (!isFromOwnPage(ctx, reply.request)) return;
  reply.setCookie(cookieName, token, {
    httpOnly: true,
    sameSite: 'lax',
    secure: ctx.settings.publicUrl.startsWith('https:'),
    path: apiPrefix,
    maxAge: sessionDays * 86_400,
  });
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(cookieName, { path: apiPrefix });
}

/** Browsers attach cookies for other sites too, so writes and sockets must come from our page. */
export function readSessionCookie(ctx: Context, request: FastifyRequest): string | undefined {
  const token = request.cookies[cookieName];
  const isPlainRead = ['GET', 'HEAD'].includes(request.method) && !request.headers.upgrade;
  if (token && !isPlainRead && !isFromOwnPage(ctx, request)) {
    throw refused('This request came from another site. Open the app and try again there.');
  }
  return token;
}
