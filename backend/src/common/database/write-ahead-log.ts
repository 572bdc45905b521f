import { sql } from 'kysely';
import type { Services } from '../services';
import { AT_ONCE } from './sqlite-connection.mjs';

const RETRY_MS = 500;

/**
 * Overwrites the old pages that SQLite still keeps. An open snapshot, such as an export's, needs them, and
 * waiting for it would stop the whole process, so this then tries again in the background.
 */
export async function emptyWriteAheadLog({ db, log }: Services): Promise<void> {
  if (db.engine !== 'sqlite') return;
  const attempt = async (): Promise<void> => {
    const checkpoint = sql.raw<{ busy: bigint }>(`${AT_ONCE} pragma wal_checkpoint(truncate)`);
    const { rows } = await checkpoint.execute(db.direct);
    if (!rows[0]?.busy) return;
    const retry = () => attempt().catch((err: unknown) => log.warn({ err }, 'could not empty the log'));
    setTimeout(retry, RETRY_MS).unref();
  };
  await attempt();
}
