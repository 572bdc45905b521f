import * as z from 'zod';
import { FILE_TYPES } from '../files';

export const receiptSchema = z.object({
  id: z.string(),
  entryId: z.string(),
  storageKey: z.string(),
  contentType: z.enum([FILE_TYPES.jpg, FILE_TYPES.pdf]).default(FILE_TYPES.jpg),
  /** In pixels, and 0 for a PDF. */
  width: z.int(),
  height: z.int(),
  sizeBytes: z.int(),
  /** The server holds only uploaded receipts; the other two are states of the device's queue. */
  status: z.enum(['pending', 'uploaded', 'failed']),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** `revision` is the fund's at which the receipt was added. */
export const addedReceiptSchema = receiptSchema.extend({ revision: z.int() });
export type AddedReceipt = z.infer<typeof addedReceiptSchema>;
