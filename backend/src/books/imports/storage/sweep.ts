import { IMPORT_LIMITS } from '@fundbook/shared';
import { instantFrom } from '../../../common/clock';
import type { ImportRow } from '../../../common/database/tables';
import type { Services } from '../../../common/services';
import { discardBundles } from './parts';
import { keptSince } from './records';

const HOUR_MS = 3_600_000;

/** Removes a preview with its file, unless it has been committed meanwhile. */
export async function removePreview(services: Services, { id }: Pick<ImportRow, 'id'>): Promise<void> {
  const gone = await services.db.write((tx) =>
    tx
      .deleteFrom('imports')
      .where('id', '=', id)
      .where('status', '=', 'preview')
      .returningAll()
      .executeTakeFirst(),
  );
  if (gone) await discardBundles(services, gone.fundId, [gone.fileId, gone.rowsId]);
}

export async function removeSurplusPreviews(services: Services, authorId: string): Promise<void> {
  const previews = await services.db.direct
    .selectFrom('imports')
    .select('id')
    .where('authorId', '=', authorId)
    .where('status', '=', 'preview')
    .orderBy('updatedAt', 'desc')
    .execute();
  for (const preview of previews.slice(IMPORT_LIMITS.previewsPerUser)) await removePreview(services, preview);
}

/** Removes old previews, the rows of old imports, and the parts that a killed process left behind. */
export async function sweepImports(services: Services): Promise<void> {
  const { db, clock } = services;
  const inUse = db.direct.selectFrom('imports').where('rowsId', 'is not', null);
  for (const old of await inUse
    .select(['id', 'status'])
    .where('updatedAt', '<', keptSince(clock))
    .execute()) {
    if (old.status === 'preview') await removePreview(services, old);
    else if (old.status !== 'running')
      await db.write((tx) =>
        tx.updateTable('imports').set({ rowsId: null }).where('id', '=', old.id).execute(),
      );
  }
  // A bundle is written before the import that names it, so a young one may not be a stray.
  const bundles = await db.direct
    .selectFrom('importParts')
    .select(['fundId', 'bundleId'])
    .distinct()
    .where('createdAt', '<', instantFrom(clock, -HOUR_MS))
    .execute();
  const named = new Set((await inUse.select(['fileId', 'rowsId']).execute()).flatMap(Object.values));
  for (const { fundId, bundleId } of bundles)
    if (!named.has(bundleId)) await discardBundles(services, fundId, [bundleId]);
}

/** Sweeps now and every hour. Answers the function that stops it. */
export function keepSweeping(services: Services): () => Promise<void> {
  const sweep = () =>
    sweepImports(services).catch((err: unknown) =>
      services.log.warn({ err }, 'could not remove old previews'),
    );
  let sweeping = sweep();
  const timer = setInterval(() => (sweeping = sweeping.then(sweep)), HOUR_MS);
  return () => {
    clearInterval(timer);
    return sweeping;
  };
}
