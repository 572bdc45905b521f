import { msg, type EntryContent } from '@fundbook/shared';
import { invalidField } from '../../common/errors';
import { pairKey, type Batch } from './batch';

/** The id of the place or pocket that is meant. None means the fund's first place. */
export function resolvePlace(batch: Batch, fundId: string, placeId: string, field = 'placeId'): string {
  if (!placeId || placeId === fundId) return fundId;
  const key = pairKey(fundId, placeId);
  const place = batch.places.get(key) ?? batch.people.get(key);
  if (!place) throw invalidField(field, msg('Choose a place of this fund'));
  return place.id;
}

/** A retired place keeps the entries that it has, and takes no more but the moves that empty it. */
export function requirePlaceInUse(
  batch: Batch,
  fundId: string,
  before: EntryContent | undefined,
  { placeId, nature, kind }: EntryContent,
): void {
  const place = batch.places.get(pairKey(fundId, placeId));
  if (place?.retired && before?.placeId !== placeId && !(nature === 'move' && kind === 'expense'))
    throw invalidField('placeId', msg('{name} is retired. Choose another place.', { name: place.name }));
}
