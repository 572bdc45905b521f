import { Tally } from '@fundbook/shared';
import * as z from 'zod';
import { defineJob } from '../../common/jobs/job';
import { decodeRow } from '../../ledger/entry-rows';
import { lockFundRows } from '../../ledger/fund-access';
import { addToTotals } from '../../ledger/totals/kept-totals';

const ENTRIES_PER_STEP = 250;

/** Takes a deleted category out of its entries' rows. They keep their versions, or queued edits would conflict. */
export const clearCategoryJob = defineJob({
  type: 'clear-category',
  state: z.object({ fundId: z.string(), categoryId: z.string() }),
  async step(tx, { fundId, categoryId }) {
    await lockFundRows(tx, [fundId]);
    const rows = await tx
      .selectFrom('entries')
      .selectAll()
      .where('fundId', '=', fundId)
      .where('deleted', 'in', [0, 1])
      .where('categoryId', '=', categoryId)
      .limit(ENTRIES_PER_STEP)
      .execute();
    if (rows.length === 0) return null;
    await tx
      .updateTable('entries')
      .set({ categoryId: null })
      .where(
        'id',
        'in',
        rows.map(({ id }) => id),
      )
      .execute();
    const steps = rows.map(decodeRow).map((before) => ({ before, after: { ...before, categoryId: null } }));
    await addToTotals(tx, new Map([[fundId, new Tally().follow(steps)]]));
    return rows.length < ENTRIES_PER_STEP ? null : { fundId, categoryId };
  },
});
