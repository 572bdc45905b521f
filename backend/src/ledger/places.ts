import {
  inLanguage,
  kindAndAmountOf,
  placesWithBalances,
  t,
  toHundredths,
  type DayRange,
  type FundPlace,
  type OpeningInput,
  type Place,
} from '@fundbook/shared';
import type { Reader, Writer } from '../common/database/database';
import type { Caller } from '../common/services';
import { readPeople } from './people';
import { sumsByKey } from './totals/kept-totals';
import { writeWithin } from './writer/writer';

/** In the order in which they were added. Pockets are not among them. */
export async function readFundPlaces(tx: Reader, fundId: string): Promise<FundPlace[]> {
  const rows = await tx
    .selectFrom('places')
    .select(['id', 'name', 'retired'])
    .select((place) =>
      place
        .selectFrom('reconciliations')
        .select((done) => done.fn.max('date').as('date'))
        .where('reconciliations.fundId', '=', fundId)
        .whereRef('reconciliations.placeId', '=', 'places.id')
        .as('reconciledThrough'),
    )
    .where('fundId', '=', fundId)
    .orderBy('position')
    .execute();
  return rows.map((row) => ({ ...row, retired: row.retired === 1 }));
}

/** Places, then the pockets that are not zero, with their balances at the end of `to` or of all time. */
export async function readPlaces(tx: Reader, fundId: string, { to }: DayRange = {}): Promise<Place[]> {
  const places = await readFundPlaces(tx, fundId);
  const sums = await sumsByKey(tx, fundId, 'place', { to });
  const hasPockets = [...sums.keys()].some((key) => !places.some(({ id }) => id === key));
  return placesWithBalances(places, hasPockets ? await readPeople(tx, fundId) : [], sums);
}

/** It has the fund's id, so that an entry that names no place needs no look-up. */
export async function seedFirstPlace(tx: Writer, { language }: Caller, fundId: string) {
  const name = inLanguage(language, () => t('Main|the name of a first place'));
  await tx.insertInto('places').values({ id: fundId, fundId, name, retired: 0, position: 0 }).execute();
}

export async function recordOpening(
  tx: Writer,
  caller: Caller,
  { fundId, placeId }: { fundId: string; placeId: string },
  opening: OpeningInput | null | undefined,
): Promise<void> {
  const net = opening ? toHundredths(opening.amount) : 0n;
  if (!opening || net === 0n) return;
  const input = { ...kindAndAmountOf(net), date: opening.date, nature: 'opening', placeId } as const;
  await writeWithin(tx, { caller, changes: [{ type: 'entry_added', fundId, input }] });
}
