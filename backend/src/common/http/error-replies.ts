import { ERROR_STATUS, LIMITS } from '@fundbook/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { Refusal } from '../errors';

/** Network errors, SQLite's for a busy or full disk, and PostgreSQL's classes for a server that is away. */
const DATABASE_AWAY_CODE =
  /^(E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH)|SQLITE_(BUSY|FULL|IOERR|READONLY)|08|40|53|57P)/;
/** pg gives these no code. */
const DATABASE_AWAY_MESSAGE = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message = 'Not valid' } of error.validation) {
      fields[instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body')] ??= message;
    }
    const [field, message] = Object.entries(fields)[0] ?? [];
    return new Refusal('invalid', `${field}: ${message}`, { fields });
  }
  const { statusCode = 500, code = '', message } = error;
  if (statusCode === 413) {
    return new Refusal('too_large', `A request can be at most ${LIMITS.jsonBytes / 1024} KiB.`);
  }
  if (statusCode === 415) return new Refusal('unsupported_type', 'Send the body as application/json.');
  if (statusCode < 500) {
    const fields = { [code.includes('URL') || code.includes('PARAM') ? 'url' : 'body']: 'Could not be read' };
    return new Refusal('invalid', 'The request could not be read.', { fields });
  }
  if (DATABASE_AWAY_CODE.test(code) || DATABASE_AWAY_MESSAGE.test(message)) {
    return new Refusal('unavailable', 'The server cannot use its database just now. Try again shortly.');
  }
  return new Refusal('internal', 'Something went wrong on the server. Try again.');
}

export function replyWithError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, particulars } = refusalFor(error as FastifyError);
  const status = ERROR_STATUS[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (particulars.retryAfterSeconds) reply.header('retry-after', particulars.retryAfterSeconds);
  return reply
    .code(status)
    .type('application/json')
    .send({ error: { code, message, fields: particulars.fields }, ...particulars.extra });
}
