import { searchWords } from '@fundbook/shared';
import { sql, type SqlBool } from 'kysely';

export function containsLiteral(column: string, text: string) {
  return sql<SqlBool>`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/** Whether a column written by `searchable` holds every word of the query. */
export function containsText(column: string, query: string) {
  const conditions = searchWords(query).map((word) => containsLiteral(column, word));
  return sql<SqlBool>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** Rows past a cursor, in the order of these columns. Both databases seek it in an index. */
export function pastCursor(columns: string[], direction: 'asc' | 'desc', cursor: (string | number)[]) {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return sql<SqlBool>`(${sql.join(columns.map((column) => sql.ref(column)))}) ${beyond} (${sql.join(cursor)})`;
}
