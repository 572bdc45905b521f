import { inLanguage, t, withoutDirectionMarks, type EntryContent } from '@fundbook/shared';
import { readFundPlaces } from '../../ledger/places';
import type { Reader } from '../../common/database/database';
import type { Caller } from '../../common/services';
import { fundsOf } from '../../ledger/fund-access';

/** A total keeps its row after its entries are deleted, so this holds for those too. */
async function usesPlaces(tx: Reader, fundId: string): Promise<boolean> {
  const total = await tx
    .selectFrom('totals')
    .select('key')
    .where('fundId', '=', fundId)
    .where('dimension', 'in', ['place', 'opening', 'move'])
    .where('grain', '=', 'year')
    .where((row) => row('dimension', '!=', 'place').or('key', '!=', fundId))
    .limit(1)
    .executeTakeFirst();
  return total !== undefined;
}

interface Columns {
  titles: string[];
  cellsOf(entry: EntryContent): (string | null)[];
}

/** An export's columns for an entry's nature, place and other side. A fund with no use for them has none. */
export async function loadPlaceColumns(
  tx: Reader,
  { userId, language }: Pick<Caller, 'userId' | 'language'>,
  fundId: string,
  people: Map<string, string>,
): Promise<Columns> {
  if (!(await usesPlaces(tx, fundId))) return { titles: [], cellsOf: () => [] };
  const places = new Map((await readFundPlaces(tx, fundId)).map(({ id, name }) => [id, name]));
  const ownFunds = new Map((await fundsOf(tx, userId).execute()).map(({ id, name }) => [id, name]));
  const words = inLanguage(language, () => {
    for (const [id, name] of people) places.set(id, withoutDirectionMarks(t('{name}’s pocket', { name })));
    return {
      titles: [t('Nature'), t('Place'), t('Other side')],
      ordinary: t('ordinary|a cell in a file'),
      opening: t('opening|a cell in a file'),
      move: t('move|a cell in a file'),
      anotherFund: t('Another fund'),
    };
  });
  const nameOf = (side: { fundId: string; placeId: string }) =>
    side.fundId === fundId
      ? (places.get(side.placeId) ?? null)
      : (ownFunds.get(side.fundId) ?? words.anotherFund);

  return {
    titles: words.titles,
    cellsOf: ({ nature, placeId, otherSide }) => [
      words[nature],
      nameOf({ fundId, placeId }),
      otherSide && nameOf(otherSide),
    ],
  };
}
