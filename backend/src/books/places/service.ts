import {
  LIMITS,
  caseless,
  msg,
  type Page,
  type PageQuery,
  type Place,
  type PlaceInput,
  type PlacePatch,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import type { Reader, Writer } from '../../common/database/database';
import { Refusal, invalidField, notFound } from '../../common/errors';
import { cursorNumber, readCursor, toPage } from '../../common/paging';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { recordEvent } from '../../ledger/events';
import { loadMemberFund, lockFund, requirePermission, type LockedFund } from '../../ledger/fund-access';
import { readFundPlaces, readPlaces, recordOpening } from '../../ledger/places';

const describe = ({ name, retired }: Pick<Place, 'name' | 'retired'>) => ({ name, retired });

async function loadPlace(tx: Reader, userId: string, fundId: string, id: string): Promise<Place> {
  await loadMemberFund(tx, userId, fundId);
  const place = (await readPlaces(tx, fundId)).find((other) => other.id === id);
  if (!place) throw notFound('place');
  return place;
}

export function listPlaces({ db, userId }: Caller, fundId: string, query: PageQuery): Promise<Page<Place>> {
  const skipped = readCursor(query.cursor, cursorNumber.min(0)) ?? 0;
  return db.read(async (tx) => {
    await loadMemberFund(tx, userId, fundId);
    const places = await readPlaces(tx, fundId);
    return toPage(places.slice(skipped), query.limit, () => skipped + query.limit);
  });
}

function requireFreeName(others: { name: string }[], name: string): void {
  if (!others.some((other) => caseless(other.name) === caseless(name))) return;
  const message = msg('This fund already has a place with this name');
  throw new Refusal('taken', message, { fields: { name: message } });
}

export async function insertPlace(tx: Writer, fund: LockedFund, name: string, id: string): Promise<void> {
  const position = await recordEvent(tx, fund, {
    type: 'place_added',
    place: { name, retired: false },
    previous: null,
  });
  await tx.insertInto('places').values({ id, fundId: fund.id, name, retired: 0, position }).execute();
}

export function addPlace(caller: Caller, fundId: string, { name, opening }: PlaceInput): Promise<Place> {
  const read = (tx: Reader, id: string) => loadPlace(tx, caller.userId, fundId, id);
  return createOnce(caller, read, async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('managePlaces', fund);
    const others = await readFundPlaces(tx, fundId);
    requireFreeName(others, name);
    if (others.length >= LIMITS.places)
      throw invalidField('name', msg('A fund can have at most {most} places', { most: LIMITS.places }));
    const id = randomUUID();
    await insertPlace(tx, fund, name, id);
    await recordOpening(tx, caller, { fundId, placeId: id }, opening);
    return id;
  });
}

async function lockPlace(tx: Writer, caller: Caller, fundId: string, id: string) {
  const fund = await lockFund(tx, caller, fundId);
  const all = await readFundPlaces(tx, fundId);
  const place = all.find((other) => other.id === id);
  if (!place) throw notFound('place');
  requirePermission('managePlaces', fund);
  return { fund, place, others: all.filter((other) => other !== place) };
}

async function changePlace(
  tx: Writer,
  { fund, place, others }: Awaited<ReturnType<typeof lockPlace>>,
  { name = place.name, retired = place.retired }: PlacePatch,
): Promise<void> {
  requireFreeName(others, name);
  if (retired && place.id === fund.id)
    throw invalidField('retired', msg('A fund keeps its first place. You can rename it.'));
  if (name === place.name && retired === place.retired) return;
  await tx
    .updateTable('places')
    .set({ name, retired: retired ? 1 : 0 })
    .where('id', '=', place.id)
    .execute();
  await recordEvent(tx, fund, { type: 'place_changed', place: { name, retired }, previous: describe(place) });
}

export function editPlace(caller: Caller, fundId: string, id: string, patch: PlacePatch): Promise<Place> {
  return caller.db.write(async (tx) => {
    await changePlace(tx, await lockPlace(tx, caller, fundId, id), patch);
    return loadPlace(tx, caller.userId, fundId, id);
  });
}

/** Deleted entries count, since they can be restored. */
async function isInUse(tx: Reader, fundId: string, placeId: string): Promise<boolean> {
  const entry = await tx
    .selectFrom('entries')
    .select('id')
    .where('fundId', '=', fundId)
    .where('deleted', 'in', [0, 1])
    .where('placeId', '=', placeId)
    .whereRef('placeId', '!=', 'fundId')
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

export function removePlace(caller: Caller, fundId: string, id: string): Promise<void> {
  return caller.db.write(async (tx) => {
    const locked = await lockPlace(tx, caller, fundId, id);
    const { fund, place } = locked;
    if (id === fundId || place.reconciledThrough || (await isInUse(tx, fundId, id)))
      return changePlace(tx, locked, { retired: true });
    await tx.deleteFrom('places').where('id', '=', id).execute();
    await recordEvent(tx, fund, { type: 'place_deleted', place: describe(place), previous: null });
  });
}
