import { distinctNames, inLanguage, type Language } from '@fundbook/shared';
import { nameOfUser } from '../../ledger/users';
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

/** Everyone who belongs to the fund or once did. */
export async function memberNames(
  tx: Reader,
  fundId: string,
  language?: Language,
): Promise<Map<string, string>> {
  const people = await tx
    .selectFrom('memberships')
    .select(['userId', nameOfUser('memberships.userId').as('displayName')])
    .where('fundId', '=', fundId)
    .execute();
  return inLanguage(language, () => distinctNames(people));
}
