import { ERROR_STATUS, LIMITS, inLanguage, msg, type ErrorBody, type ErrorCode } from '@fundbook/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { databaseAway, isOutage } from '../database/outages';
import { Refusal, notJson } from '../errors';
import { Busy } from '../jobs/busy';
import { languageOf } from './language';
import { InvalidInput } from './validation';

function refusalFor(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code = '' } = error;
  if (statusCode === 413) {
    return new Refusal(
      'too_large',
      msg('A request can be at most {size} KiB.', { size: LIMITS.jsonBytes / 1024 }),
    );
  }
  if (statusCode === 415) return notJson();
  if (statusCode < 500) {
    const fields = {
      [code.includes('URL') || code.includes('PARAM') ? 'url' : 'body']: msg('Could not be read'),
    };
    return new Refusal('invalid', msg('The request could not be read.'), { fields });
  }
  if (isOutage(error)) return databaseAway();
  return new Refusal('internal', msg('Something went wrong on the server. Try again.'));
}

function errorBodyOf(error: Refusal | InvalidInput): ErrorBody {
  if (error instanceof InvalidInput) {
    const fields = error.problems();
    const [field, message] = Object.entries(fields)[0] ?? [];
    return { error: { code: 'invalid', message: `${field}: ${message}`, fields } };
  }
  const { code, wording, particulars } = error;
  const fields =
    particulars.fields &&
    Object.fromEntries(Object.entries(particulars.fields).map(([field, why]) => [field, why()]));
  return { error: { code, message: wording(), fields }, ...particulars.extra };
}

/** Logs a fault, gives the reply its status, and answers what to say. */
export function noteError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): ErrorBody {
  const refusal = error instanceof InvalidInput ? error : refusalFor(error);
  const body = inLanguage(languageOf(request), () => errorBodyOf(refusal));
  const status = ERROR_STATUS[body.error.code];
  if (status >= 500 && !(error instanceof Busy)) request.log.error({ err: error }, 'request failed');
  if (refusal instanceof Refusal && refusal.particulars.retryAfterSeconds)
    reply.header('retry-after', refusal.particulars.retryAfterSeconds);
  reply.code(status);
  return body;
}

export function replyWithError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  return reply.type('application/json').send(noteError(error, request, reply));
}

const UNREADABLE: Record<string, [status: number, code: ErrorCode, message: string]> = {
  HPE_HEADER_OVERFLOW: [431, 'too_large', 'The address and headers of a request can be at most 16 KiB.'],
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'invalid', 'The request took too long to arrive.'],
};

/** For what Node's parser turns away before there is a request to reply to. */
export function replyToUnreadableRequest(error: { code: string }, socket: Socket): void {
  const [status, code, message] = UNREADABLE[error.code] ?? [
    400,
    'invalid',
    'The request could not be read.',
  ];
  const body = JSON.stringify({ error: { code, message } });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'content-type: application/json',
    `content-length: ${body.length}`,
    'connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
