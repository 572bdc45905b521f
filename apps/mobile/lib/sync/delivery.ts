import { hasCode, type FundbookApi } from '@fundbook/api-client';
import { contentOf, editsBetween, entryRoutes, receiptRoutes, type EntryWrite } from '@fundbook/shared';
import type { ImageVault } from '@/lib/platform/device';
import type { EntryChange, PendingChange } from './pending-change';

function writeEntry(
  { call }: FundbookApi,
  { id: key, fund, payload: { entry, before } }: EntryChange,
): Promise<EntryWrite> {
  if (!before) {
    const body = { ...contentOf(entry), id: entry.id, currency: fund.currency };
    return call(entryRoutes.create, { params: { id: fund.id }, body, key });
  }
  const request = { params: { id: entry.id }, key };
  const { version } = before;
  if (entry.deleted) return call(entryRoutes.remove, { ...request, query: { version } });
  if (before.deleted) return call(entryRoutes.restore, { ...request, body: { version } });
  return call(entryRoutes.edit, { ...request, body: { ...editsBetween(before, entry), version } });
}

/** Sends a change, and answers the fund's revision at which it took effect, if the server names it. */
export async function deliver(
  api: FundbookApi,
  images: ImageVault,
  change: PendingChange,
): Promise<number | undefined> {
  const key = change.id;
  if (change.table === 'entries') return (await writeEntry(api, change)).revision;
  if (change.op === 'insert') {
    return (
      await images.upload(key, (file) =>
        api.call(receiptRoutes.add, { params: { id: change.payload.entry.id }, file, key }),
      )
    ).revision;
  }
  await api
    .call(receiptRoutes.remove, { params: { id: change.payload.receiptId }, key })
    .catch((error: unknown) => {
      // Someone else removed it first, which comes to the same.
      if (!hasCode(error, 'not_found')) throw error;
    });
  return undefined;
}
