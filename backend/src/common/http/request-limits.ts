import rateLimit from '@fastify/rate-limit';
import { LIMITS, msg } from '@fundbook/shared';
import type { FastifyRequest } from 'fastify';
import { MINUTE_MS } from '../clock';
import { Refusal } from '../errors';
import { Holdings, takingTurns } from '../turns';
import { onlyReads, type Api } from './api';
import { senderOf, whenOver } from './senders';

const SMALL_BODY_BYTES = 16 * 1024;
const LARGE_BODIES_AT_ONCE = 8;

/** The limiter's minute ends by the system's clock, and after that is set back it would not end. */
const minutesClockWasMoved = () =>
  Math.round((Date.now() - performance.timeOrigin - performance.now()) / MINUTE_MS);

/** Reads and writes are counted apart, so that what a device reads by itself never costs its user an entry. */
export const rateKeyOf = (request: FastifyRequest): string =>
  `${senderOf(request)} ${onlyReads(request)} ${minutesClockWasMoved()}`;

export function limitRequestRate(api: Api, perMinute: number) {
  return api.register(rateLimit, {
    max: perMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: rateKeyOf,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal(
        'rate_limited',
        msg(
          'Too many requests: the limit is {perMinute} a minute. Try again in {seconds, plural, =60 {1 minute} one {# second} other {# seconds}}.',
          { perMinute, seconds: Math.ceil(ttl / 1000) },
        ),
      ),
  });
}

const mayHaveLargeBody = ({ headers }: FastifyRequest) =>
  headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > SMALL_BODY_BYTES;

function tooManyOpen(): Refusal {
  const message = msg('Too many requests at once: the limit is {most}. Wait for some to finish.', {
    most: LIMITS.openRequests,
  });
  return new Refusal('rate_limited', message, { retryAfterSeconds: 1 });
}

/** Bounds the memory that one sender's unfinished requests hold. A large body stays unread until its turn. */
export function limitOpenRequests(api: Api): void {
  const open = new Holdings();
  const inTurn = takingTurns(LARGE_BODIES_AT_ONCE);
  api.addHook('onRequest', (request, reply, proceed) => {
    if (request.ws) return proceed();
    const sender = senderOf(request);
    if (open.of(sender) >= LIMITS.openRequests) return proceed(tooManyOpen());
    whenOver(reply, open.take(sender));
    if (!mayHaveLargeBody(request)) return proceed();
    void inTurn(sender, () => {
      const over = new Promise<void>((resolve) => whenOver(reply, resolve));
      proceed();
      return over;
    });
  });
}
