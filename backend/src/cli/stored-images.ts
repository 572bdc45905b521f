import { sql } from 'kysely';
import type { Reader } from '../common/database/database';
import { tableNames } from '../config/release';

/** Those that their listing no longer shows, each once. */
const REPORTED_ONLY = sql`(
  select distinct seen."imageKey" as id from "reportedVersions" as seen join listings on listings.id = "listingId"
  where seen."imageKey" != coalesce(listings."imageKey", '')) as reported`;

/** Every column that names a file in the media folder. `check` and `backup` know of no others. */
const IMAGE_COLUMNS = [
  { owner: 'receipt', table: 'receipts', column: 'storageKey', size: sql.ref('sizeBytes') },
  { owner: 'listing', table: 'listings', column: 'imageKey', size: sql.lit(null) },
  {
    owner: 'reported image',
    table: 'reportedVersions',
    column: 'id',
    size: sql.lit(null),
    rows: REPORTED_ONLY,
  },
];
const PAGE = 2000;

export interface ImageInUse {
  /** What shows it, such as `receipt 5f1c…`. */
  owner: string;
  key: string;
  sizeBytes: number | null;
  /** Asks the database again, for a file that the server may have removed since. */
  isStillUsed(db: Reader): Promise<boolean>;
}

export async function* imagesInUse(tx: Reader): AsyncGenerator<ImageInUse> {
  // A backup made before an upgrade reads an older database.
  const tables = await tableNames(tx);
  for (const { owner, table, column, size, rows: source } of IMAGE_COLUMNS.filter(({ table }) =>
    tables.includes(table),
  )) {
    const [from, keyColumn] = [source ?? sql.table(table), sql.ref(column)];
    for (let after: string | undefined = ''; after !== undefined;) {
      const { rows }: { rows: { id: string; key: string; sizeBytes: number | null }[] } = await sql<never>`
        select id, ${keyColumn} as key, ${size} as "sizeBytes" from ${from}
        where id > ${after} and ${keyColumn} is not null order by id limit ${PAGE}`.execute(tx);
      for (const { id, key, sizeBytes } of rows) {
        const sameRow = sql`select 1 from ${from} where id = ${id} and ${keyColumn} = ${key}`;
        const isStillUsed = async (db: Reader) => (await sameRow.execute(db)).rows.length > 0;
        yield { owner: `${owner} ${id}`, key, sizeBytes, isStillUsed };
      }
      after = rows[PAGE - 1]?.id;
    }
  }
}
