import { FILE_TYPES, LIMITS, msg, receiptRoutes, scheduleRoutes } from '@fundbook/shared';
import type { FastifyRequest } from 'fastify';
import { markingRepeat, routesTagged, type Api } from '../../common/http/api';
import { readFileUpload } from '../../common/http/uploads';
import { addReceipt, loadReceiptFile, removeReceipt } from './service';
import { attachToBill } from './bills';

const UPLOAD_LIMIT = { bytes: LIMITS.imageBytes, whenOver: msg('A receipt can be at most 5 MB.') };
const readUpload = async (request: FastifyRequest) => (await readFileUpload(request, UPLOAD_LIMIT)).bytes;

/** A PDF can hold scripts. A browser must save it, and one that shows it anyway must give it no origin. */
const PDF_HEADERS = {
  'content-disposition': 'attachment; filename="receipt.pdf"',
  'content-security-policy': "sandbox; default-src 'none'",
};

export function serveReceipts(api: Api): void {
  const on = routesTagged(api, 'Receipts');
  on(receiptRoutes.add, async (request, reply) => {
    const { caller, params, headers } = request;
    const upload = () => readUpload(request);
    return markingRepeat(reply, await addReceipt(caller, params.id, upload, headers['idempotency-key']));
  });
  on(scheduleRoutes.attach, (request) =>
    attachToBill(request.caller, request.params.id, () => readUpload(request)),
  );
  on(receiptRoutes.file, async ({ caller, params }, reply) => {
    const { contentType, bytes } = await loadReceiptFile(caller, params.id);
    if (contentType === FILE_TYPES.pdf) reply.headers(PDF_HEADERS);
    return reply.type(contentType).send(bytes);
  });
  on(receiptRoutes.remove, ({ caller, params, headers }) =>
    removeReceipt(caller, params.id, headers['idempotency-key']),
  );
}
