import { IMPORT_LIMITS, runningBalanceSchema } from '@fundbook/shared';
import type * as z from 'zod';
import { instantFrom, type Clock } from '../../../common/clock';
import type { Reader, Writer } from '../../../common/database/database';
import type { ImportRow } from '../../../common/database/tables';
import { notFound } from '../../../common/errors';
import { planSchema } from '../planning/plan-schema';

const storedPlanSchema = planSchema.extend({ runningBalance: runningBalanceSchema.nullable() });
export type StoredPlan = z.infer<typeof storedPlanSchema>;

export const planOf = ({ plan }: Pick<ImportRow, 'plan'>): StoredPlan =>
  storedPlanSchema.parse(JSON.parse(plan));

/** What was last touched before this is no longer kept. */
export const keptSince = (clock: Clock): string => instantFrom(clock, -IMPORT_LIMITS.keptHours * 3_600_000);

export async function loadImport(tx: Reader, clock: Clock, id: string): Promise<ImportRow> {
  const row = await tx.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row || (row.status === 'preview' && row.updatedAt < keptSince(clock))) throw notFound('import');
  return row;
}

export async function updateImport(tx: Writer, id: string, changes: Partial<ImportRow>): Promise<void> {
  await tx.updateTable('imports').set(changes).where('id', '=', id).execute();
}

/** The entries that an import added, found by the events between its revisions. */
export function entriesAddedBy(
  tx: Reader,
  { fundId, sinceRevision, lastRevision }: Pick<ImportRow, 'fundId' | 'sinceRevision' | 'lastRevision'>,
) {
  return tx
    .selectFrom('events')
    .innerJoin('entries', 'entries.id', 'events.entryId')
    .where('events.fundId', '=', fundId)
    .where('events.revision', '>', sinceRevision)
    .where('events.revision', '<=', lastRevision)
    .where('events.type', '=', 'entry_added');
}
