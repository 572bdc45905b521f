import { Tally, contentOf } from '@fundbook/shared';
import * as z from 'zod';
import { pastCursor } from '../../common/database/expressions';
import { defineJob } from '../../common/jobs/job';
import { contentColumns, decodeRow, rewriteEntries } from '../entry-rows';
import { addToTotals } from './kept-totals';

const ENTRY_KEY = ['fundId', 'deleted', 'date', 'position'] as const;
/** Large, because nobody is served meanwhile. */
const ENTRIES_PER_STEP = 5000;

/** The id under which a migration records the job. */
export const RECOUNT_ID = 'recount';

/** Makes again all that is derived from entries: their folded text, and the totals, which the migration emptied. */
export const recountJob = defineJob({
  type: 'recount',
  state: z.object({ after: z.array(z.union([z.string(), z.int()])).optional() }),
  async step(tx, { after }) {
    const all = ENTRY_KEY.reduce(
      (query, column) => query.orderBy(column),
      tx.selectFrom('entries').selectAll().limit(ENTRIES_PER_STEP),
    );
    const rows = await (after ? all.where(pastCursor([...ENTRY_KEY], 'asc', after)) : all).execute();
    const tallies = new Map<string, Tally>();
    const folded = rows.map((row) => {
      const entry = decodeRow(row);
      tallies.set(row.fundId, (tallies.get(row.fundId) ?? new Tally()).count(entry));
      return { ...row, ...contentColumns(contentOf(entry)) };
    });
    await rewriteEntries(tx, folded, ['searchText', 'nameKeys']);
    await addToTotals(tx, tallies);
    const last = rows[ENTRIES_PER_STEP - 1];
    return last ? { after: ENTRY_KEY.map((column) => last[column]) } : null;
  },
});
