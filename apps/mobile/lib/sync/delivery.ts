import { hasCode, type FundbookApi } from '@fundbook/api-client';
import { contentOf, editsBetween, type EntryWrite } from '@fundbook/shared';
import type { ImageVault } from './device';
import type { EntryChange, PendingChange } from './pending-change';

function writeEntry(
  { entries }: FundbookApi,
  { id: key, fund, payload: { entry, before } }: EntryChange,
): Promise<EntryWrite> {
  if (!before)
    return entries.create(entry.fundId, { ...contentOf(entry), id: entry.id, currency: fund.currency }, key);
  if (entry.deleted) return entries.remove(entry.id, before.version, key);
  if (before.deleted) return entries.restore(entry.id, before.version, key);
  return entries.edit(entry.id, { ...editsBetween(before, entry), version: before.version }, key);
}

/** Sends a change, and answers the fund's revision at which it took effect. */
export async function deliver(api: FundbookApi, images: ImageVault, change: PendingChange): Promise<number> {
  const key = change.id;
  if (change.table === 'entries') return (await writeEntry(api, change)).revision;
  if (change.op === 'insert') {
    return (await images.upload(key, (image) => api.receipts.add(change.payload.entry.id, image, key)))
      .revision;
  }
  await api.receipts.remove(change.payload.receiptId, key).catch((error: unknown) => {
    // Someone else removed it first, which comes to the same.
    if (!hasCode(error, 'not_found')) throw error;
  });
  return (await api.entries.appliedKeys([key])).items[0]?.revision ?? 0;
}
