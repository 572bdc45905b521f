import { LIMITS, msg } from '@fundbook/shared';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, invalidField } from '../errors';
import { fingerprint } from '../secrets';

/** Room for the boundaries, headers and small fields around the file. */
const WRAPPING_BYTES = 64 * 1024;

const tooLarge = () => new Refusal('too_large', msg('An image can be at most 5 MB.'));

async function receiveUpload(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart())
    throw new Refusal('unsupported_type', msg('Send the image as multipart/form-data.'));
  if (Number(request.headers['content-length']) > LIMITS.imageBytes + WRAPPING_BYTES) throw tooLarge();
  try {
    const part = await request.file({ limits: { fileSize: LIMITS.imageBytes, fields: 10, fieldSize: 1024 } });
    if (part?.fieldname !== 'file') throw invalidField('file', msg('Attach the image as the field "file"'));
    const bytes = await part.toBuffer();
    // toBuffer can return a cut file without an error.
    if (part.file.truncated) throw tooLarge();
    request.caller.keyed?.content.push(fingerprint(bytes));
    return bytes;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    throw invalidField('file', msg('The upload was incomplete or malformed'));
  }
}

/** A request that has waited for a job is handled again, and its body can be read only once. */
const uploads = new WeakMap<FastifyRequest, Promise<Buffer>>();

export function readUpload(request: FastifyRequest): Promise<Buffer> {
  const upload = uploads.get(request) ?? receiveUpload(request);
  uploads.set(request, upload);
  return upload;
}

export const sendJpeg = (reply: FastifyReply, bytes: Buffer) => reply.type('image/jpeg').send(bytes);
