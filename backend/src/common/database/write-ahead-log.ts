import { sql } from 'kysely';
import type { Services } from '../services';
import { BUSY_TIMEOUT_MS } from './sqlite-connection.mjs';

const RETRY_MS = 500;

/**
 * Overwrites the old pages that SQLite still keeps. An open snapshot, such as an export's, needs them, and
 * waiting for it would stop the whole process, so this then tries again in the background.
 */
export async function emptyWriteAheadLog({ db, log }: Services): Promise<void> {
  if (db.engine !== 'sqlite') return;
  const attempt = async (): Promise<void> => {
    const { rows } = await db.direct.connection().execute(async (connection) => {
      const waitAtMost = (ms: number) => sql`pragma busy_timeout = ${sql.lit(ms)}`.execute(connection);
      await waitAtMost(0);
      return sql<{ busy: bigint }>`pragma wal_checkpoint(truncate)`
        .execute(connection)
        .finally(() => waitAtMost(BUSY_TIMEOUT_MS));
    });
    if (!rows[0]?.busy) return;
    const retry = () => attempt().catch((err: unknown) => log.warn({ err }, 'could not empty the log'));
    setTimeout(retry, RETRY_MS).unref();
  };
  await attempt();
}
