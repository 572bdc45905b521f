import { searchable } from '@fundbook/shared';
import { sql, type SqlBool } from 'kysely';

/** Whether a column written by `searchable` holds the query as literal text. */
export function containsText(column: string, query: string) {
  const pattern = `%${searchable(query).replace(/[!%_]/g, '!$&')}%`;
  return sql<SqlBool>`${sql.ref(column)} like ${pattern} escape '!'`;
}

/** Rows past a cursor, in the order of these columns. Both databases seek it in an index. */
export function pastCursor(columns: string[], direction: 'asc' | 'desc', cursor: (string | number)[]) {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return sql<SqlBool>`(${sql.join(columns.map((column) => sql.ref(column)))}) ${beyond} (${sql.join(cursor)})`;
}
