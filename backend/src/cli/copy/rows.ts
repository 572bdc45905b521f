import type Sqlite from 'better-sqlite3';
import { sql, type TableMetadata } from 'kysely';
import { hash } from 'node:crypto';
import type { Reader } from '../../common/database/database';

type Row = Record<string, unknown>;
type Pages = Iterable<Row[]> | AsyncIterable<Row[]>;

const ROWS_PER_PAGE = 1000;
const CHARACTERS_PER_PAGE = 4_000_000;

const lengthOf = (row: Row) =>
  Object.values(row).reduce<number>((sum, value) => sum + (typeof value === 'string' ? value.length : 0), 0);

export const countRows = (sqlite: Sqlite.Database, { name }: TableMetadata): number =>
  Number(sqlite.prepare(`select count(*) from "${name}"`).pluck().get());

export function* sqlitePages(sqlite: Sqlite.Database, { name }: TableMetadata): Generator<Row[]> {
  let page: Row[] = [];
  let length = 0;
  for (const row of sqlite.prepare<[], Row>(`select * from "${name}"`).safeIntegers().iterate()) {
    length += lengthOf(row);
    if (page.push(row) < ROWS_PER_PAGE && length < CHARACTERS_PER_PAGE) continue;
    yield page;
    [page, length] = [[], 0];
  }
  if (page.length > 0) yield page;
}

/** Call it in a transaction. Each page is sized by the longest row of the one before. */
export async function* postgresPages(tx: Reader, { name }: TableMetadata): AsyncGenerator<Row[]> {
  await sql`declare copied no scroll cursor for select * from ${sql.table(name)}`.execute(tx);
  for (let count = 1; ;) {
    const { rows }: { rows: Row[] } = await sql<Row>`fetch ${sql.lit(count)} from copied`.execute(tx);
    if (rows.length === 0) break;
    yield rows;
    count = Math.min(ROWS_PER_PAGE, Math.ceil(CHARACTERS_PER_PAGE / Math.max(...rows.map(lengthOf))));
  }
  await sql`close copied`.execute(tx);
}

export async function insertPage(tx: Reader, { name, columns }: TableMetadata, page: Row[]): Promise<void> {
  const names = columns.map((column) => sql.ref(column.name));
  const arrays = columns.map(
    (column) => sql`${page.map((row) => row[column.name])}::${sql.id(column.dataType)}[]`,
  );
  await sql`insert into ${sql.table(name)} (${sql.join(names)}) select * from unnest(${sql.join(arrays)})`.execute(
    tx,
  );
}

/** The sum of the rows' hashes, which is the same in whatever order a database answers rows and columns. */
export async function digestOf(pages: Pages, onPage: (rows: number) => void): Promise<bigint> {
  let sum = 0n;
  for await (const page of pages) {
    const names = Object.keys(page[0] ?? {}).sort();
    for (const row of page) {
      const values = names.map((name) =>
        typeof row[name] === 'bigint' || typeof row[name] === 'number' ? String(row[name]) : row[name],
      );
      sum += BigInt(`0x${hash('sha256', JSON.stringify(values))}`);
    }
    onPage(page.length);
  }
  return sum;
}
