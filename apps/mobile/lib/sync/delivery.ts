import { hasCode, type FundbookApi } from '@fundbook/api-client';
import {
  contentOf,
  editsBetween,
  entryRoutes,
  moveRoutes,
  occurrenceRoutes,
  receiptRoutes,
  type OccurrenceKey,
} from '@fundbook/shared';
import type { ImageVault } from '@/lib/platform/device';
import type { EntryChange, PendingChange } from './pending-change';

const paramsOf = ({ scheduleId, date }: OccurrenceKey) => ({ id: scheduleId, date });

/** Someone else removed it first, which comes to the same. */
function unlessGone(error: unknown): void {
  if (!hasCode(error, 'not_found')) throw error;
}

function writeEntry(
  { call }: FundbookApi,
  { id: key, fund, payload: { entry, before, beforeOpening, occurrence } }: EntryChange,
): Promise<{ revision: number }> {
  const { id, amount, date, note, placeId, otherSide } = entry;
  const { currency } = fund;
  if (occurrence) {
    const body = { ...contentOf(entry), id, currency, beforeOpening };
    return call(occurrenceRoutes.record, { params: paramsOf(occurrence), body, key });
  }
  if (!before && otherSide) {
    const { amount: toAmount, ...to } = otherSide;
    const from = { fundId: fund.id, placeId, entryId: id, currency };
    return call(moveRoutes.create, { body: { amount, date, from, to, toAmount, note, beforeOpening }, key });
  }
  if (!before) {
    const body = { ...contentOf(entry), id, currency, beforeOpening };
    const nature = entry.nature === 'opening' ? entry.nature : undefined;
    return call(entryRoutes.create, { params: { id: fund.id }, body: { ...body, nature }, key });
  }
  const { version } = before;
  const query = { alone: before.moveId !== entry.moveId || undefined };
  const request = { params: { id }, query, key };
  if (entry.deleted) return call(entryRoutes.remove, { ...request, query: { ...query, version } });
  if (before.deleted) return call(entryRoutes.restore, { ...request, body: { version } });
  return call(entryRoutes.edit, {
    ...request,
    body: { ...editsBetween(before, entry), version, beforeOpening },
  });
}

/** Sends a change, and answers the fund's revision at which it took effect, if the server names it. */
export async function deliver(
  api: FundbookApi,
  images: ImageVault,
  change: PendingChange,
): Promise<number | undefined> {
  const key = change.id;
  if (change.table === 'entries') return (await writeEntry(api, change)).revision;
  if (change.table === 'skips') {
    const request = { params: paramsOf(change.payload.occurrence) };
    const { skip, restore } = occurrenceRoutes;
    return void (await api.call(change.op === 'insert' ? skip : restore, request).catch(unlessGone));
  }
  if (change.op === 'insert') {
    return (
      await images.upload(key, (file) =>
        api.call(receiptRoutes.add, { params: { id: change.payload.entry.id }, file, key }),
      )
    ).revision;
  }
  await api.call(receiptRoutes.remove, { params: { id: change.payload.receiptId }, key }).catch(unlessGone);
  return undefined;
}
