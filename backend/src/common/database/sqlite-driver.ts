import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
  type TransactionSettings,
} from 'kysely';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { AT_ONCE } from './sqlite-connection.mjs';

/** `db.write` waits for the file by itself. A migration, which names no mode, may block the process. */
const BEGIN = { 'read only': 'begin', 'read write': `${AT_ONCE} begin immediate` };

export interface SqliteRunner {
  run(sql: string, parameters: readonly unknown[]): QueryResult<unknown> | Promise<QueryResult<unknown>>;
  close(): void | Promise<void>;
}

/** Starts at its first query, so that commands which never scan start no thread. */
export function threadRunner(file: string): SqliteRunner {
  let thread: Worker | undefined;
  return {
    async run(sql, parameters) {
      thread ??= new Worker(new URL('./sqlite-thread.mjs', import.meta.url), {
        workerData: file,
        execArgv: [],
        // Rows are dropped as soon as they are sent, so the default would only hold more garbage.
        resourceLimits: { maxYoungGenerationSizeMb: 3 },
      }).once('exit', () => (thread = undefined));
      thread.postMessage({ sql, parameters });
      const [{ result, failure, code }] = await once(thread, 'message');
      if (failure) throw Object.assign(new Error(failure), { code });
      return result;
    },
    async close() {
      if (!thread) return;
      thread.postMessage('close');
      await once(thread, 'exit');
    },
  };
}

/**
 * Lends each runner to one transaction at a time. Kysely's own SQLite driver prepares every statement anew
 * and begins writes as DEFERRED, which fails when another process holds the file.
 */
export function sqliteDriver(runners: SqliteRunner[]): Driver {
  const idle = runners.map((runner): DatabaseConnection => ({
    executeQuery: async <R>({ sql, parameters }: CompiledQuery) =>
      runner.run(sql, parameters) as QueryResult<R>,
    streamQuery() {
      throw new Error('Read in pages instead of streaming');
    },
  }));
  const waiting: ((connection: DatabaseConnection) => void)[] = [];
  const command = async (connection: DatabaseConnection, sql: string) =>
    void (await connection.executeQuery(CompiledQuery.raw(sql)));

  return {
    init: async () => {},
    acquireConnection: async () => idle.pop() ?? new Promise((resolve) => waiting.push(resolve)),
    async releaseConnection(connection) {
      const next = waiting.shift();
      if (next) next(connection);
      else idle.push(connection);
    },
    beginTransaction: (connection, { accessMode }: TransactionSettings) =>
      command(connection, accessMode ? BEGIN[accessMode] : 'begin immediate'),
    commitTransaction: (connection) => command(connection, 'commit'),
    rollbackTransaction: (connection) => command(connection, 'rollback'),
    destroy: async () => void (await Promise.all(runners.map((runner) => runner.close()))),
  };
}
