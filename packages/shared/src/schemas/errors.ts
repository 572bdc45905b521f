import * as z from 'zod';

export const ERROR_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  plan_limit: 402,
  forbidden: 403,
  fund_archived: 403,
  fund_full: 403,
  listing_held: 403,
  period_closed: 403,
  entry_reconciled: 403,
  not_found: 404,
  invite_invalid: 404,
  version_conflict: 409,
  transfer_required: 409,
  fund_has_members: 409,
  taken: 409,
  move_linked: 409,
  too_many_receipts: 409,
  too_large: 413,
  storage_full: 413,
  unsupported_type: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** Loose, because some errors carry more: a version conflict has `entry`, the server's copy. */
export const errorBodySchema = z.looseObject({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
