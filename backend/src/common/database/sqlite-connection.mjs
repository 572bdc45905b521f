// JavaScript, type-checked through JSDoc, because worker threads load it with no compiler.
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

/** How long a statement waits for another process to let go of the file. */
export const BUSY_TIMEOUT_MS = 10_000;

/**
 * @param {string} file
 * @param {{ readonly: boolean }} options
 */
export function connectSqlite(file, { readonly }) {
  const connection = new Sqlite(file, { readonly, timeout: BUSY_TIMEOUT_MS }).defaultSafeIntegers();
  // In KiB. The system caches the file too, and a scan is no faster for a copy of its own.
  connection.pragma(`cache_size = -${readonly ? 1000 : 4000}`);
  if (!readonly) {
    connection.pragma('journal_mode = WAL');
    connection.pragma('synchronous = FULL');
    // The log grows for as long as an export or a backup reads. Afterwards it gives the space back.
    connection.pragma(`journal_size_limit = ${16 * 1024 * 1024}`);
    connection.pragma('foreign_keys = ON');
    // A deleted account's name must not linger in free pages.
    connection.pragma('secure_delete = ON');
  }
  /** @type {LRUCache<string, Sqlite.Statement>} */
  const statements = new LRUCache({
    max: 400,
    // A statement's memory follows its length, and an entry with 200 line items makes a long one.
    maxSize: 200_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => connection.prepare(sql),
  });

  return {
    /**
     * @param {string} sql
     * @param {readonly unknown[]} parameters
     * @returns {import('kysely').QueryResult<unknown>}
     */
    run(sql, parameters) {
      // After some failures, such as a full disk, SQLite has rolled back by itself.
      if (sql === 'rollback' && !connection.inTransaction) return { rows: [] };
      const statement = statements.memo(sql);
      if (statement.reader) return { rows: statement.all(parameters) };
      return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
    },
    close: () => void connection.close(),
  };
}
