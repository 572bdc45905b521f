import { LIMITS, msg } from '@fundbook/shared';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { Readable } from 'node:stream';
import { Refusal } from '../errors';
import { Holdings } from '../turns';
import { onlyReads } from './api';
import { senderOf, whenOver } from './senders';

/** A reader who takes nothing for this long is dropped. */
const STALLED_MS = 60_000;
/** The system's own buffer takes a reply of this size at once. */
const SMALL_BYTES = 16 * 1024;
const MOST_BYTES_IN_ALL = 4 * LIMITS.unreadBytes;

function tooMuchUnread(): Refusal {
  const message = msg('Over {size} MB of earlier answers are still on their way to you. Try again shortly.', {
    size: LIMITS.unreadBytes / 2 ** 20,
  });
  return new Refusal('rate_limited', message, { retryAfterSeconds: 2 });
}

/** A reply stays in memory until its reader has taken it. This bounds that, for each reader and for all. */
export function limitUnreadReplies(app: FastifyInstance): void {
  const bySender = new Holdings();
  const oldestFirst = new Map<FastifyReply, number>();
  let bytesInAll = 0;

  function forget(reply: FastifyReply): void {
    bytesInAll -= oldestFirst.get(reply) ?? 0;
    oldestFirst.delete(reply);
  }

  function hold(reply: FastifyReply, sender: string, bytes: number): void {
    for (const oldest of oldestFirst.keys()) {
      if (bytesInAll + bytes <= MOST_BYTES_IN_ALL) break;
      forget(oldest);
      oldest.request.raw.socket.destroy();
    }
    bytesInAll += bytes;
    oldestFirst.set(reply, bytes);
    whenOver(reply, bySender.take(sender, bytes));
    whenOver(reply, () => forget(reply));
  }

  app.addHook('onSend', (request, reply, payload, proceed) => {
    const bytes = typeof payload === 'string' || Buffer.isBuffer(payload) ? Buffer.byteLength(payload) : 0;
    const isLarge = bytes > SMALL_BYTES;
    if (isLarge) {
      const sender = senderOf(request);
      // A change has been made by now, and must be answered.
      if (bySender.of(sender) > LIMITS.unreadBytes && onlyReads(request)) {
        reply.removeHeader('content-disposition');
        return proceed(tooMuchUnread());
      }
      hold(reply, sender, bytes);
    }
    if (isLarge || payload instanceof Readable) reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
    proceed();
  });
}
