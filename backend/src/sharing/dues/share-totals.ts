import { firstDayOf } from '@fundbook/shared';
import { readByEach } from '../../common/database/chunks';
import type { Reader } from '../../common/database/database';

/** What these people, or all, have shared in each month or, given a month, on each of its days. */
export function readShareTotals(tx: Reader, fundId: string, personIds: string[] | undefined, month?: string) {
  const all = tx
    .selectFrom('totals')
    .select(['grain', 'period', 'key', 'expense'])
    .where('fundId', '=', fundId)
    .where('dimension', '=', 'share')
    .where('grain', '=', month ? 'day' : 'month');
  const totals = month
    ? all.where('period', '>=', firstDayOf(month)).where('period', '<=', `${month}-31`)
    : all;
  return personIds
    ? readByEach(personIds, (ids) => totals.where('key', 'in', ids).execute())
    : totals.execute();
}
