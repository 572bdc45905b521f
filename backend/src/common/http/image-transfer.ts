import { LIMITS, msg } from '@fundbook/shared';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { readFileUpload } from './uploads';

const IMAGE = { bytes: LIMITS.imageBytes, whenOver: msg('An image can be at most 5 MB.') };

export const readUpload = async (request: FastifyRequest): Promise<Buffer> =>
  (await readFileUpload(request, IMAGE)).bytes;

export const sendJpeg = (reply: FastifyReply, bytes: Buffer) => reply.type('image/jpeg').send(bytes);
