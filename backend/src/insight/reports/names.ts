import { inLanguage, namesOfPeople, type Language } from '@fundbook/shared';
import { readPeople } from '../../ledger/people';
import type { Reader } from '../../common/database/database';

export async function categoryNames(tx: Reader, fundId: string): Promise<Map<string, string>> {
  const rows = await tx
    .selectFrom('categories')
    .select(['id', 'name'])
    .where('nameKey', 'is not', null)
    .where('fundId', '=', fundId)
    .execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export async function memberNames(
  tx: Reader,
  fundId: string,
  language?: Language,
): Promise<Map<string, string>> {
  const people = await readPeople(tx, fundId);
  return inLanguage(language, () => namesOfPeople(people));
}
