import { msg, type Phrase } from '@fundbook/shared';
import type { FastifyRequest } from 'fastify';
import { unescape } from 'node:querystring';
import { Refusal, invalidField } from '../errors';
import { fingerprint } from '../secrets';

/** Room for the boundaries, headers and small fields around the file. */
const WRAPPING_BYTES = 64 * 1024;

interface UploadLimit {
  bytes: number;
  whenOver: Phrase;
}

async function receive(request: FastifyRequest, limit: UploadLimit) {
  const tooLarge = () => new Refusal('too_large', limit.whenOver);
  if (!request.isMultipart())
    throw new Refusal('unsupported_type', msg('Send the file as multipart/form-data.'));
  if (Number(request.headers['content-length']) > limit.bytes + WRAPPING_BYTES) throw tooLarge();
  try {
    const part = await request.file({ limits: { fileSize: limit.bytes, fields: 10, fieldSize: 1024 } });
    if (part?.fieldname !== 'file') throw invalidField('file', msg('Attach the file as the field "file"'));
    const bytes = await part.toBuffer();
    // toBuffer can return a cut file without an error.
    if (part.file.truncated) throw tooLarge();
    request.caller.keyed?.content.push(fingerprint(bytes));
    // Phones percent-encode the name.
    return { name: unescape(part.filename ?? ''), bytes };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    throw invalidField('file', msg('The upload was incomplete or malformed'));
  }
}

/** A request that has waited for a job is handled again, and its body can be read only once. */
const uploads = new WeakMap<FastifyRequest, ReturnType<typeof receive>>();

export function readFileUpload(request: FastifyRequest, limit: UploadLimit) {
  const upload = uploads.get(request) ?? receive(request, limit);
  uploads.set(request, upload);
  return upload;
}
