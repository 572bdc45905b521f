import { idParams } from '../schemas/fields';
import { addedReceiptSchema } from '../schemas/receipt';
import { IMAGE_UPLOAD, NO_JSON, type Routes } from './route';

export const receiptRoutes = {
  add: {
    method: 'POST',
    path: '/entries/:id/receipts',
    summary: 'Attach a receipt',
    params: idParams,
    keyed: true,
    ...IMAGE_UPLOAD,
    creates: true,
    reply: addedReceiptSchema,
  },
  file: {
    method: 'GET',
    path: '/receipts/:id',
    summary: "Fetch a receipt's JPEG",
    params: idParams,
    produces: ['image/jpeg'],
    reply: NO_JSON,
  },
  remove: {
    method: 'DELETE',
    path: '/receipts/:id',
    summary: 'Remove a receipt, by its id or by the Idempotency-Key of your upload',
    params: idParams,
    keyed: true,
    reply: NO_JSON,
  },
} satisfies Routes;
