import { FILE_TYPES } from '../files';
import { idParams } from '../schemas/fields';
import { addedReceiptSchema } from '../schemas/receipt';
import { NO_JSON, type Routes } from './route';

export const receiptRoutes = {
  add: {
    method: 'POST',
    path: '/entries/:id/receipts',
    summary: 'Attach a receipt',
    params: idParams,
    keyed: true,
    upload: true,
    description: 'Send a JPEG, PNG, WebP or PDF of at most 5 MB as the multipart field `file`.',
    creates: true,
    reply: addedReceiptSchema,
  },
  file: {
    method: 'GET',
    path: '/receipts/:id',
    summary: "Fetch a receipt's JPEG or PDF",
    params: idParams,
    produces: [FILE_TYPES.jpg, FILE_TYPES.pdf],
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
