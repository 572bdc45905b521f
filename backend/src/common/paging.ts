import { msg, type Page } from '@fundbook/shared';
import * as z from 'zod';
import { invalidField } from './errors';

/** Parts of a cursor, held to what both databases can compare. */
export const cursorText = z.string().regex(/^[^\p{Cs}\0]*$/u);
export const cursorNumber = z.int32();

/** Reads the sort key that `toPage` wrote. */
export function readCursor<T>(cursor: string | undefined, shape: z.ZodType<T>): T | undefined {
  if (cursor === undefined) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', msg('This cursor is not from this list'));
  }
}

/** Query `limit + 1` rows: the spare one shows that there is a next page. */
export function toPage<T>(rows: T[], limit: number, sortKey: (last: T) => unknown): Page<T> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? Buffer.from(JSON.stringify(sortKey(last))).toString('base64url') : null,
  };
}

export function mapPage<T, U>(page: Page<T>, map: (item: T) => U): Page<U> {
  return { items: page.items.map(map), nextCursor: page.nextCursor };
}
