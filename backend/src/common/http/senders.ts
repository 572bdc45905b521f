import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Socket } from 'node:net';

/** Whom a request is counted against: its user, or before sign-in its address. */
export const senderOf = (request: FastifyRequest): string =>
  request.caller?.userId ?? normalizeIP(request.ip ?? '');

/** Node tells only the reply that is being written of a closed connection, not those in line behind it. */
const unanswered = new WeakMap<Socket, Set<() => void>>();

function unansweredOn(socket: Socket): Set<() => void> {
  const known = unanswered.get(socket);
  if (known) return known;
  const ends = new Set<() => void>();
  unanswered.set(socket, ends);
  socket.once('close', () => ends.forEach((end) => end()));
  return ends;
}

/** Calls `done` once, when the reply has been sent or its connection is lost. */
export function whenOver(reply: FastifyReply, done: () => void): void {
  const { socket } = reply.request.raw;
  if (!socket || socket.destroyed) return done();
  const ends = unansweredOn(socket);
  const end = () => ends.delete(end) && done();
  ends.add(end);
  reply.raw.once('close', end);
}
