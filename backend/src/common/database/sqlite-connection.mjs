// JavaScript, type-checked through JSDoc, because worker threads load it with no compiler.
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

/** How long a statement waits for another process to let go of the file. */
const BUSY_TIMEOUT_MS = 10_000;
/** A statement that starts with this fails instead, because waiting stops the whole process. */
export const AT_ONCE = '/* at once */';
/** The code of a failure that has ended its snapshot, and that a new one will not meet. */
export const SORT_AGAIN = 'SQLITE_FULL_SORT';

/**
 * Integers are read as on PostgreSQL: by the type that their column was declared with.
 * @param {Sqlite.Database} connection
 * @param {string} sql
 * @returns {(parameters: readonly unknown[]) => import('kysely').QueryResult<unknown>}
 */
function prepare(connection, sql) {
  /** @type {Sqlite.Statement<[readonly unknown[]], unknown[]>} */
  const statement = connection.prepare(sql);
  if (!statement.reader) {
    return (parameters) => {
      let changes = 0;
      for (const values of Array.isArray(parameters[0]) ? parameters.filter(Array.isArray) : [parameters])
        changes += statement.run(values).changes;
      return { rows: [], numAffectedRows: BigInt(changes) };
    };
  }
  const columns = statement
    .columns()
    .map(({ name, type }, at) => ({ name, at, isSmall: type === 'INTEGER' }));
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));
  /** Copies of one object are much quicker to make and to read than the library's own. @param {unknown[]} values */
  function toRow(values) {
    /** @type {Record<string, unknown>} */
    const row = { ...blank };
    for (const { name, at, isSmall } of columns)
      row[name] = isSmall && values[at] !== null ? Number(values[at]) : values[at];
    return row;
  }
  statement.raw();
  return (parameters) => ({ rows: statement.all(parameters).map(toRow) });
}

/**
 * @param {string} file
 * @param {{ readonly: boolean }} options
 */
export function connectSqlite(file, { readonly }) {
  const connection = new Sqlite(file, { readonly, timeout: BUSY_TIMEOUT_MS }).defaultSafeIntegers();
  // In KiB. The system caches the file too, and a scan is no faster for a copy of its own.
  connection.pragma(`cache_size = -${readonly ? 2000 : 16_000}`);
  if (!readonly) {
    connection.pragma('journal_mode = WAL');
    connection.pragma('synchronous = FULL');
    // The log grows for as long as an export or a backup reads. Afterwards it gives the space back.
    connection.pragma(`journal_size_limit = ${16 * 1024 * 1024}`);
    connection.pragma('foreign_keys = ON');
    // A deleted account's name must not linger in free pages.
    connection.pragma('secure_delete = ON');
  }
  /** @type {LRUCache<string, ReturnType<typeof prepare>>} */
  const statements = new LRUCache({
    max: 400,
    // A statement's memory follows its length, and an entry with 200 line items makes a long one.
    maxSize: 200_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => prepare(connection, sql),
  });

  /** @template T @param {() => T} work */
  function withoutWaiting(work) {
    connection.exec('pragma busy_timeout = 0');
    try {
      return work();
    } finally {
      connection.exec(`pragma busy_timeout = ${BUSY_TIMEOUT_MS}`);
    }
  }

  let sortsOnDisk = true;
  /** All that a reader writes is a large sort. Once the disk has no room for one, it sorts in memory. @param {unknown} error */
  function noteFullDisk(error) {
    if (
      !readonly ||
      !sortsOnDisk ||
      !(error instanceof Sqlite.SqliteError) ||
      !/FULL|IOERR_WRITE/.test(error.code)
    )
      return;
    connection.pragma('temp_store = memory');
    sortsOnDisk = false;
    error.code = SORT_AGAIN;
  }

  return {
    /**
     * @param {string} sql
     * @param {readonly unknown[]} parameters
     * @returns {import('kysely').QueryResult<unknown>}
     */
    run(sql, parameters) {
      // After some failures, such as a full disk, SQLite has rolled back by itself.
      if (sql === 'rollback' && !connection.inTransaction) return { rows: [] };
      const run = () => statements.memo(sql)(parameters);
      try {
        return sql.startsWith(AT_ONCE) ? withoutWaiting(run) : run();
      } catch (error) {
        noteFullDisk(error);
        throw error;
      }
    },
    close: () => void connection.close(),
  };
}
