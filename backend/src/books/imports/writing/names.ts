import { statementChunks } from '../../../common/database/chunks';
import type { Writer } from '../../../common/database/database';
import type { LockedFund } from '../../../ledger/fund-access';
import { insertPeople } from '../../../ledger/people';
import { insertCategory } from '../../../ledger/categories';
import { insertPlace } from '../../places/service';
import type { Makes } from '../planning/plan-schema';

export async function makeNames(
  tx: Writer,
  fund: LockedFund,
  { categories, people, places }: Makes,
): Promise<void> {
  for (const { id, ...category } of categories)
    await insertCategory(tx, fund, { ...category, paysDues: false }, id);
  for (const { id, name } of places) await insertPlace(tx, fund, name, id);
  await insertPeople(tx, fund, people);
}

export async function eraseNames(tx: Writer, fundId: string, makes: Makes): Promise<void> {
  for (const table of ['categories', 'people', 'places'] as const) {
    for (const ids of statementChunks(makes[table].map(({ id }) => id)))
      await tx.deleteFrom(table).where('fundId', '=', fundId).where('id', 'in', ids).execute();
  }
}
