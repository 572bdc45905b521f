import { keysOfFilter, naturesOfFilter, type EntryFilter, type TotalKey } from '@fundbook/shared';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Reader } from '../common/database/database';
import { containsLiteral, containsText } from '../common/database/expressions';
import type { Tables } from '../common/database/tables';
import { isSharedBy, nameKeyMark } from './entry-rows';
import { ownIdOf } from './people';

const entry = expressionBuilder<Tables, 'entries'>();
const IN_A_LATER_PLACE = entry('entries.placeId', '!=', entry.ref('entries.fundId'));

/** Deleted categories that a job has not yet cleared from their entries, which are uncategorised all the same. */
export async function categoriesBeingCleared(tx: Reader, fundId: string): Promise<string[]> {
  const rows = await tx
    .selectFrom('categories')
    .select('id')
    .where('fundId', '=', fundId)
    .where('nameKey', 'is', null)
    .where(
      sql<SqlBool>`exists (select 1 from entries where "fundId" = ${fundId} and deleted in (0, 1) and "categoryId" = categories.id)`,
    )
    .execute();
  return rows.map(({ id }) => id);
}

/** Names have no index. The kept totals say on which days one occurs, and only those days' entries are read. */
function onDaysOf(fundId: string, { dimension, key }: TotalKey) {
  return sql<SqlBool>`entries.date in (
    select period from totals as days where "fundId" = ${fundId} and dimension = 'fund' and grain = 'day' and exists (
      select 1 from totals where "fundId" = ${fundId} and dimension = ${dimension} and grain = 'day'
        and period = days.period and key = ${key} limit 1 offset 0))`;
}

async function countsIn(
  tx: Reader,
  fundId: string,
  total: TotalKey,
  isDeleted: boolean,
): Promise<Expression<SqlBool>[]> {
  const { dimension, key } = total;
  switch (dimension) {
    case 'fund':
      return [];
    case 'place':
    case 'opening':
    case 'move':
      // The index leaves the first place out, and applies only to a query that does so too.
      return [entry('entries.placeId', '=', key), ...(key === fundId ? [] : [IN_A_LATER_PLACE])];
    case 'member':
      return [entry('entries.memberId', '=', key)];
    case 'share':
      return [isSharedBy(key)];
    case 'category': {
      if (key) return [entry('entries.categoryId', '=', key)];
      const none = entry('entries.categoryId', 'is', null);
      const gone = await categoriesBeingCleared(tx, fundId);
      return [gone.length > 0 ? none.or('entries.categoryId', 'in', gone) : none];
    }
    case 'beneficiary':
    case 'product':
      return [
        containsLiteral('entries.nameKeys', nameKeyMark(dimension, key)),
        ...(isDeleted ? [] : [onDaysOf(fundId, total)]),
      ];
  }
}

/** The filter with a person, or their pocket, named by their own id. A user's id or an old one may be given. */
export async function withOwnIds(tx: Reader, fundId: string, filter: EntryFilter): Promise<EntryFilter> {
  const own = { ...filter };
  for (const field of ['memberId', 'placeId', 'sharedBy'] as const)
    own[field] &&= await ownIdOf(tx, fundId, own[field]);
  return own;
}

/** The SQL twin of `matcherOf`, which a device applies to the entries that it holds. */
export async function matching(
  tx: Reader,
  fundId: string,
  filter: EntryFilter,
): Promise<Expression<SqlBool>> {
  const { kind, from, to, q, deleted = false } = filter;
  const [nature, ...otherNatures] = naturesOfFilter(filter);
  if (!nature) return sql<SqlBool>`false`;
  const conditions: (Expression<SqlBool> | '' | false | undefined)[] = [
    entry('entries.fundId', '=', fundId),
    entry('entries.deleted', '=', deleted ? 1 : 0),
    kind && entry('entries.kind', '=', kind),
    otherNatures.length === 0 && entry('entries.nature', '=', sql.lit(nature)),
    filter.unreconciled && entry('entries.reconciliationId', 'is', null),
    from && entry('entries.date', '>=', from),
    to && entry('entries.date', '<=', to),
    q && containsText('entries.searchText', q),
  ];
  for (const total of keysOfFilter(await withOwnIds(tx, fundId, filter)))
    conditions.push(...(await countsIn(tx, fundId, total, deleted)));
  return entry.and(conditions.filter((condition) => typeof condition === 'object'));
}

/** Whether a page of these entries may take a long search, which belongs on `db.scan`. */
export function mayVisitManyRows(filter: EntryFilter): boolean {
  const keys = keysOfFilter(filter);
  const hasName = keys.some(({ dimension }) => dimension === 'beneficiary' || dimension === 'product');
  return (
    Boolean(
      filter.q || filter.kind || filter.nature || filter.placeId || filter.sharedBy || filter.unreconciled,
    ) ||
    keys.length > 1 ||
    hasName
  );
}
