import { toAmount } from '@fundbook/shared';
import * as z from 'zod';
import { recordEvent } from '../../../ledger/events';
import { lockFund } from '../../../ledger/fund-access';
import { defineHoldingJob } from '../../../ledger/hold';
import { writeWithin } from '../../../ledger/writer/writer';
import { entriesAddedBy, loadImport, updateImport } from '../storage/records';
import { giveWay } from './give-way';
import { reopenOccurrencesOf } from '../../../ledger/schedules/agenda';

const ENTRIES_PER_STEP = 150;

/** Deletes an import's entries. All that could refuse it has been checked before. */
export const undoImportJob = defineHoldingJob({
  type: 'undo-import',
  state: z.object({
    fundId: z.string(),
    importId: z.string(),
    userId: z.string(),
    /** The fund's revision before the undo. */
    since: z.int(),
    /** The revision that added the entry which was deleted last. */
    reached: z.int(),
  }),
  beforeStep: giveWay,
  async step(tx, state, { clock }) {
    const { fundId, importId, userId, since, reached } = state;
    const caller = { userId, clock };
    const row = await loadImport(tx, clock, importId);
    const entries = await entriesAddedBy(tx, { ...row, sinceRevision: reached })
      .select(['entries.id', 'entries.version', 'entries.moveId', 'events.revision'])
      .where('entries.deleted', '=', 0)
      .orderBy('events.revision')
      .limit(ENTRIES_PER_STEP)
      .execute();
    const last = entries.at(-1);
    if (last) {
      // One side of a move takes the other with it.
      const oneSideEach = [...new Map(entries.map((entry) => [entry.moveId ?? entry.id, entry])).values()];
      const changes = oneSideEach.map(
        ({ id, version }) =>
          ({ type: 'entry_deleted', fundId, entryId: id, version, leavesOpenings: true }) as const,
      );
      const written = await writeWithin(tx, { caller, changes });
      await reopenOccurrencesOf(
        tx,
        entries.map(({ id }) => id),
        row.sinceRevision,
      );
      await updateImport(tx, importId, {
        done: row.done + written.length + written.filter(({ otherEntry }) => otherEntry).length,
      });
      return { ...state, reached: last.revision };
    }
    const fund = await lockFund(tx, caller, fundId);
    await recordEvent(tx, fund, {
      type: 'import_undone',
      importId,
      fileName: row.fileName,
      count: row.done,
      since,
    });
    await updateImport(tx, importId, { status: 'undone', balanceAfter: toAmount(fund.balance) });
    return null;
  },
});
