import { takingTurns } from '../turns';
import type { Database } from './database';

/** Fewer than there are connections of any kind. */
const TRANSACTIONS_AT_ONCE = 2;

/** Makes the function that answers a user's or an address's own way into the database, which leaves connections for the others. */
export function fairShares(db: Database): (who: string) => Database {
  const reads = takingTurns(TRANSACTIONS_AT_ONCE);
  const scans = takingTurns(TRANSACTIONS_AT_ONCE);
  const writes = takingTurns(TRANSACTIONS_AT_ONCE);
  return (who) => ({
    ...db,
    whole: db,
    read: (work) => reads(who, () => db.read(work)),
    scan: (work) => scans(who, () => db.scan(work)),
    write: (work) => writes(who, () => db.write(work)),
  });
}
