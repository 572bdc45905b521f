import { SESSION_MODE_HEADER, type SignedIn } from '@fundbook/shared';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { REFRESH_LIFETIME_MS } from './sessions';

const NAME = 'fundbook_refresh';
const SCOPE = { path: '/api/auth', httpOnly: true, sameSite: 'strict', secure: 'auto' } as const;

/** No other site can send this header, so it also guards the cookie against forged requests. */
const usesCookie = (request: FastifyRequest) => request.headers[SESSION_MODE_HEADER] === 'cookie';

export function presentedRefreshToken(
  request: FastifyRequest,
  inBody: string | undefined,
): string | undefined {
  return usesCookie(request) ? request.cookies[NAME] : inBody;
}

/** In a browser the refresh token goes into a cookie, out of any script's reach. */
export function withRefreshCookie<T extends SignedIn>(reply: FastifyReply, signedIn: T): T {
  if (!usesCookie(reply.request) || !signedIn.refreshToken) return signedIn;
  reply.setCookie(NAME, signedIn.refreshToken, { ...SCOPE, maxAge: REFRESH_LIFETIME_MS / 1000 });
  return { ...signedIn, refreshToken: null };
}

export function clearRefreshCookie(reply: FastifyReply): void {
  if (usesCookie(reply.request)) reply.clearCookie(NAME, SCOPE);
}
