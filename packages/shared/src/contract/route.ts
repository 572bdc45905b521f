import * as z from 'zod';

/** One route under /api. The server's checks, its OpenAPI page and the client's call are all made from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  description?: string;
  params?: z.ZodType<Record<string, string>, Record<string, string>>;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
  /** Takes an Idempotency-Key, and answers 201, or 200 for a repeat. */
  creates?: true;
  /** Changes nothing, though it is no GET. */
  onlyReads?: true;
  /** Needs no sign-in. */
  open?: true;
  /** Takes an Idempotency-Key though it is no create. Any other change must be harmless to send twice. */
  keyed?: true;
  /** Takes the multipart field `file`. */
  upload?: true;
  /** The media types of the files that it can answer. */
  produces?: string[];
}

export type Routes = Record<string, Route>;

export const takesKey = ({ creates, keyed }: Route): boolean => Boolean(creates ?? keyed);

/** The reply of a route that answers 204, or only files. */
export const NO_JSON = z.void();

export const IMAGE_UPLOAD = {
  upload: true,
  description: 'Send a JPEG, PNG or WebP of at most 5 MB as the multipart field `file`.',
} as const;
