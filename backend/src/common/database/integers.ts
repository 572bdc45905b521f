import type { KyselyPlugin } from 'kysely';

const MONEY_COLUMNS = new Set(['amount', 'balance', 'income', 'expense']);

/**
 * Both drivers answer large integers and sums as bigint. Money stays so, known by its column's name or
 * alias; counts, versions and revisions become numbers.
 */
export const integersPlugin: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  async transformResult({ result }) {
    for (const row of result.rows) {
      for (const column in row) {
        if (typeof row[column] === 'bigint' && !MONEY_COLUMNS.has(column)) row[column] = Number(row[column]);
      }
    }
    return result;
  },
};
