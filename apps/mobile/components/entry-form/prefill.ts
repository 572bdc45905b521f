import { contentOf, entryPatch, type EntryContent, type EntryEdits } from '@fundbook/shared';

/** The entry fields in an address, named as in the API, and a move's `to`. One that cannot be read is left for the user to fill. */
export function prefillFromAddress(params: Record<string, unknown>): EntryEdits {
  const fields = Object.entries({ ...params, otherSide: { placeId: params.to } }).map(
    ([name, value]) => entryPatch.safeParse({ [name]: value, version: 0 }).data,
  );
  return fields.reduce<EntryEdits>((prefill, field) => ({ ...prefill, ...field }), {});
}

/** A copy is dated today, and gets its own invoice number and receipts. */
export const prefillFromEntry = (entry: EntryContent): EntryEdits => ({
  ...contentOf(entry),
  date: undefined,
  invoiceNo: null,
});
