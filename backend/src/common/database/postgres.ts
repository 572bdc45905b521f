import type { FastifyBaseLogger } from 'fastify';
import { CompiledQuery, Kysely, PostgresDialect, sql } from 'kysely';
import { EventEmitter } from 'node:events';
import pg from 'pg';
import { asWriter, readSnapshot, type Database, type Reader, type Signal, type Signals } from './database';
import { waitingForLocks } from './outages';
import { SIGNAL_CHANNEL, listenForSignals } from './postgres-listener';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, BigInt);
// The sum of a bigint column is a numeric.
types.setTypeParser(pg.types.builtins.NUMERIC, BigInt);

// Compiling a plan, or starting parallel workers, takes longer than a quick query does.
const NO_COMPILING = 'set jit = off';
const NO_WORKERS = 'set max_parallel_workers_per_gather = 0';
/** A write that waits longer for a fund gives its connection back, and tries again. */
const SHORT_WAITS = `set lock_timeout = '100ms'`;

export async function openPostgres(url: string, log: FastifyBaseLogger): Promise<Database> {
  const settings = {
    connectionString: url,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const signals: Signals = new EventEmitter();
  const stopListening = await listenForSignals(settings, signals, log);

  function kyselyOnPool(limits: pg.PoolConfig, tuning: string): Reader {
    const pool = new pg.Pool({ ...settings, ...limits });
    // An unheard error event would end the process. The pool drops the connection, and its query fails.
    pool.on('error', () => {});
    pool.on('connect', (client) =>
      client.on('error', (err) => log.warn({ err }, 'lost a database connection')),
    );
    const dialect = new PostgresDialect({
      pool,
      onCreateConnection: async (connection) =>
        void (await connection.executeQuery(CompiledQuery.raw(tuning))),
    });
    return new Kysely({ dialect });
  }
  const readers = kyselyOnPool({ max: 4 }, `${NO_COMPILING}; ${NO_WORKERS}`);
  // A machine that vanishes in the middle of a write must not keep its fund locked for the others.
  const writers = kyselyOnPool(
    { max: 7, idle_in_transaction_session_timeout: 30_000 },
    `${NO_COMPILING}; ${NO_WORKERS}; ${SHORT_WAITS}`,
  );
  const scanners = kyselyOnPool({ max: 3 }, NO_COMPILING);
  const whenUnlocked = waitingForLocks();

  return {
    engine: 'postgres',
    signals,
    direct: readers,
    read: readSnapshot(readers),
    scan: readSnapshot(scanners),
    write: (work) =>
      whenUnlocked(() =>
        writers.transaction().execute(async (tx) => {
          const announced: Signal[] = [];
          const result = await work(asWriter(tx, 'postgres', announced));
          const payloads = announced.map((signal) => JSON.stringify(signal));
          if (payloads.length > 0) {
            // Commits that notify wait for each other, and on a slow disk for longer than a fund may be waited for.
            await sql`select pg_notify(${SIGNAL_CHANNEL}, payload), set_config('lock_timeout', '0', true)
            from unnest(${payloads}::text[]) as payload`.execute(tx);
          }
          return result;
        }),
      ),
    close: async () =>
      void (await Promise.all([stopListening(), readers.destroy(), writers.destroy(), scanners.destroy()])),
  };
}
