import { Migrator, type Kysely, type Migration } from 'kysely';
import { SetupError } from '../errors';
import type { Database, Engine } from './database';
import { createLedger } from './migrations/0001-ledger';
import { createMarket } from './migrations/0002-market';
import { addRequestKeys } from './migrations/0003-request-keys';
import { addReviewsAndUnread } from './migrations/0004-reviews-and-unread';
import { prepareForWriter } from './migrations/0005-writer';
import { addHolds } from './migrations/0006-holds';
import { closeOldInvites } from './migrations/0007-old-invites';
import { addPeople } from './migrations/0008-people';
import { addPlaces } from './migrations/0009-places';
import { addDues } from './migrations/0010-dues';
import { addShares } from './migrations/0011-shares';
import { addImports } from './migrations/0012-imports';
import { addLinks } from './migrations/0013-links';
import { countStorage } from './migrations/0014-storage';
import { addPlans } from './migrations/0015-plans';
import { addYearsAndQuantities } from './migrations/0016-years-and-quantities';

/** Add to the end. A released migration is never changed: users' databases have already run it. */
const MIGRATIONS: Record<string, (db: Kysely<unknown>, engine: Engine) => Promise<void>> = {
  '0001-ledger': createLedger,
  '0002-market': createMarket,
  '0003-request-keys': addRequestKeys,
  '0004-reviews-and-unread': addReviewsAndUnread,
  '0005-writer': prepareForWriter,
  '0006-holds': addHolds,
  '0007-old-invites': closeOldInvites,
  '0008-people': addPeople,
  '0009-places': addPlaces,
  '0010-dues': addDues,
  '0011-shares': addShares,
  '0012-imports': addImports,
  '0013-links': addLinks,
  '0014-storage': countStorage,
  '0015-plans': addPlans,
  '0016-years-and-quantities': addYearsAndQuantities,
};

/** `onUpgrade` hears of each migration as it begins, unless the database is new. They commit together. */
export async function migrate(
  { direct, engine }: Database,
  onUpgrade?: (name: string) => void,
): Promise<void> {
  let isNew = false;
  const migrations: Record<string, Migration> = {};
  for (const [name, run] of Object.entries(MIGRATIONS)) {
    migrations[name] = {
      up(db) {
        isNew ||= run === createLedger;
        if (!isNew) onUpgrade?.(name);
        return run(db, engine);
      },
    };
  }
  const migrator = new Migrator({ db: direct, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new SetupError(
      'This database was written by a newer release of Fundbook. Install that release, or restore a backup made with this one.',
    );
  }
  if (error) throw error;
}
