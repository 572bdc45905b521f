import { CompiledQuery, sql, type Compilable } from 'kysely';
import { LRUCache } from 'lru-cache';
import { statementChunks } from './chunks';
import type { Reader, Writer } from './database';
import type { Tables } from './tables';

/** Longer lists are rare, and their queries would crowd the others out. */
const MOST_VALUES = 100;

/**
 * For queries that most requests make, where Kysely takes longer to build the SQL than the database to run it.
 * `build` runs once for each variant and each length of the lists, with stand-ins for the lists' values, so it
 * may only pass those on as parameters.
 */
export function preparedQuery<Row, Variant = void>(
  build: (tx: Reader, lists: string[][], variant: Variant) => Compilable<Row>,
) {
  const built = new LRUCache<string, { query: CompiledQuery<Row>; sources: number[] }>({ max: 100 });

  function buildWithStandIns(tx: Reader, lists: string[][], variant: Variant) {
    const standIns = lists.map((list, which) => list.map((_, index) => `\0${which} ${index}`));
    const query = build(tx, standIns, variant).compile();
    const all: unknown[] = standIns.flat();
    return { query, sources: query.parameters.map((parameter) => all.indexOf(parameter)) };
  }

  return async (tx: Reader, lists: string[][], variant: Variant): Promise<Row[]> => {
    const values = lists.flat();
    if (values.length > MOST_VALUES) return (await tx.executeQuery(build(tx, lists, variant).compile())).rows;
    // The two databases write a parameter differently.
    const shape = JSON.stringify([sql`${0}`.compile(tx).sql, lists.map(({ length }) => length), variant]);
    let prepared = built.get(shape);
    if (!prepared) built.set(shape, (prepared = buildWithStandIns(tx, lists, variant)));
    const { query, sources } = prepared;
    const parameters = sources.map((source, index) =>
      source < 0 ? query.parameters[index] : values[source],
    );
    return (await tx.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

const quoted = (names: readonly string[]) => names.map((name) => `"${name}"`).join(', ');

/** An `on conflict` clause for `insertRows`, which sets these columns from the new row. */
export function updating(
  key: readonly string[],
  columns: readonly string[],
  valueOf = (column: string) => `excluded.${column}`,
): string {
  return `(${quoted(key)}) do update set ${columns.map((name) => `"${name}" = ${valueOf(`"${name}"`)}`).join(', ')}`;
}

/** Inserts rows that all have the first one's columns, several times faster than Kysely. Answers how many it wrote. */
export async function insertRows<Table extends keyof Tables>(
  tx: Writer,
  table: Table,
  rows: Tables[Table][],
  onConflict: string,
): Promise<number> {
  const columns = Object.keys(rows[0] ?? {});
  const values = rows.map((row) => columns.map((column): unknown => Reflect.get(row, column)));
  const statement = (tuples: string) =>
    `insert into "${table}" (${quoted(columns)}) values ${tuples} on conflict ${onConflict}`;
  let written = 0;
  for (const some of statementChunks(values)) {
    const tuples = () =>
      some.map((row, index) => `(${row.map((_, column) => `$${index * row.length + column + 1}`)})`).join();
    // SQLite's connection runs one prepared statement for each list of values.
    const query =
      tx.engine === 'sqlite'
        ? CompiledQuery.raw(statement(`(${columns.map(() => '?')})`), some)
        : CompiledQuery.raw(statement(tuples()), some.flat());
    written += Number((await tx.executeQuery(query)).numAffectedRows);
  }
  return written;
}
