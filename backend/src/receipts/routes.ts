import { addedReceiptSchema, idParams, idempotencyHeaders } from '@fundbook/shared';
import { NO_CONTENT, answers, creates, type Api } from '../common/http/api';
import { IMAGE_UPLOAD, readUpload, sendJpeg } from '../common/http/image-transfer';
import { addReceipt, loadReceiptImage, removeReceipt } from './service';

const read = { tags: ['Receipts'], params: idParams };
const write = { ...read, headers: idempotencyHeaders };

export function receiptRoutes(api: Api): void {
  api.post(
    '/entries/:id/receipts',
    {
      schema: {
        ...write,
        ...IMAGE_UPLOAD,
        summary: 'Attach a receipt',
        response: { ...answers(addedReceiptSchema), ...creates(addedReceiptSchema) },
      },
    },
    async (request, reply) => {
      const { caller, params, headers } = request;
      const receipt = await addReceipt(
        caller,
        params.id,
        () => readUpload(request),
        headers['idempotency-key'],
      );
      return reply.code(receipt.isRepeat ? 200 : 201).send(receipt);
    },
  );

  api.get(
    '/receipts/:id',
    { schema: { ...read, summary: "Fetch a receipt's JPEG", produces: ['image/jpeg'] } },
    async ({ caller, params }, reply) => sendJpeg(reply, await loadReceiptImage(caller, params.id)),
  );

  api.delete(
    '/receipts/:id',
    { schema: { ...write, summary: 'Remove a receipt', response: NO_CONTENT } },
    async ({ caller, params, headers }, reply) => {
      await removeReceipt(caller, params.id, headers['idempotency-key']);
      return reply.code(204).send();
    },
  );
}
