import { ENGLISH, LANGUAGE_NAMES, inLanguage, msg, toAmount, type BeforeOpening } from '@fundbook/shared';
import * as z from 'zod';
import type { Writer } from '../../../common/database/database';
import type { ImportRow } from '../../../common/database/tables';
import { Refusal } from '../../../common/errors';
import { recordEvent } from '../../../ledger/events';
import { lockFund, lockFundRows, type Actor } from '../../../ledger/fund-access';
import { defineHoldingJob } from '../../../ledger/hold';
import { provideForShares } from '../../../ledger/paying-dues';
import { sumsByKey } from '../../../ledger/totals/kept-totals';
import type { EntryChange } from '../../../ledger/writer/changes';
import { takeBackLatest } from '../../../ledger/writer/take-back';
import { writeWithin } from '../../../ledger/writer/writer';
import { isAdded } from '../planning/plan-schema';
import type { RowEntry } from '../reading/file-row';
import { partsOf, rowsIn } from '../storage/parts';
import { loadImport, planOf, updateImport } from '../storage/records';
import { giveWay } from './give-way';
import { eraseNames } from './names';
import { correctOpenings } from './openings';

const stateSchema = z.object({
  fundId: z.string(),
  importId: z.string(),
  /** Its entries' ids count up from this one, which keeps them together in the indexes. */
  firstId: z.string(),
  /** The page of rows that was written last. */
  page: z.int().optional(),
  fundBefore: z.object({
    currencyFixed: z.literal([0, 1]),
    openedOn: z.string().nullable(),
    updatedAt: z.string(),
  }),
  /** Why it is being taken back: JSON, by language. */
  failure: z.string().optional(),
});
type State = z.infer<typeof stateSchema>;

function changeOf(entry: RowEntry, fundId: string, id: string, beforeOpening: BeforeOpening): EntryChange[] {
  const { otherPlaceId, occurrence } = entry;
  const input = { ...entry, id, otherSide: undefined, beforeOpening };
  const change = { type: 'entry_added', fundId, input, occurrence, leavesOpenings: true } as const;
  if (!otherPlaceId) return [change];
  return entry.kind === 'expense' ? [{ ...change, to: { fundId, placeId: otherPlaceId } }] : [];
}

/** Oldest first, so that the entries of one day keep their order. Answers the page that it wrote, if one was left. */
async function writeNextPage(
  tx: Writer,
  caller: Actor,
  row: ImportRow,
  { page, firstId }: State,
): Promise<number | undefined> {
  const { isNewestFirst, reading, inside } = planOf(row);
  const pages = partsOf(tx, row.fundId, row.rowsId).orderBy('position', isNewestFirst ? 'desc' : 'asc');
  const next = await (
    page === undefined ? pages : pages.where('position', isNewestFirst ? '<' : '>', page)
  ).executeTakeFirst();
  if (!next) return undefined;
  const added = rowsIn(next).filter((one) => isAdded(one, reading));
  if (isNewestFirst) added.reverse();
  const idAt = (index: number) => firstId.slice(0, -5) + (row.done + index).toString(16).padStart(5, '0');
  const beforeOpening = inside.length > 0 ? 'inside' : 'extra';
  await writeWithin(tx, {
    caller,
    changes: added.flatMap(({ entry }, index) => changeOf(entry, row.fundId, idAt(index), beforeOpening)),
  });
  await updateImport(tx, row.id, { done: row.done + added.length });
  return next.position;
}

async function finish(tx: Writer, caller: Actor, row: ImportRow): Promise<void> {
  const { id, fileName, done: count, sinceRevision: since } = row;
  const plan = planOf(row);
  if (count !== plan.adding.count) throw new Error(`The import wrote ${count} of ${plan.adding.count} rows`);
  const corrections = await correctOpenings(tx, caller, row.fundId, plan.inside);
  const fund = await lockFund(tx, caller, row.fundId);
  if ((await sumsByKey(tx, fund.id, 'share')).size > 0) await provideForShares(tx, {}, fund);
  const lastRevision = await recordEvent(tx, fund, {
    type: 'import_done',
    importId: id,
    fileName,
    count,
    since,
  });
  await updateImport(tx, id, {
    status: 'done',
    corrections,
    lastRevision,
    balanceAfter: toAmount(fund.balance),
    updatedAt: fund.now,
  });
}

/** Answers whether there is more to take back. */
async function takeBack(tx: Writer, row: ImportRow, { fundBefore, failure }: State): Promise<boolean> {
  const [fund] = await lockFundRows(tx, [row.fundId]);
  if (fund && (await takeBackLatest(tx, fund, row.sinceRevision))) return true;
  await eraseNames(tx, row.fundId, planOf(row).makes);
  const { balance } = await tx
    .updateTable('funds')
    .set(fundBefore)
    .where('id', '=', row.fundId)
    .returning('balance')
    .executeTakeFirstOrThrow();
  await updateImport(tx, row.id, { status: 'failed', failure, balanceAfter: toAmount(balance) });
  return false;
}

export const importJob = defineHoldingJob({
  type: 'import',
  state: stateSchema,
  beforeStep: giveWay,
  async step(tx, state, { clock }) {
    const row = await loadImport(tx, clock, state.importId);
    if (state.failure) return (await takeBack(tx, row, state)) ? state : null;
    const caller = { userId: row.authorId, clock };
    const page = await writeNextPage(tx, caller, row, state);
    if (page !== undefined) return { ...state, page };
    await finish(tx, caller, row);
    return null;
  },
  afterFailure(state, error) {
    if (state.failure) return undefined;
    const cause = error instanceof Refusal ? error.wording : msg('The server could not save it.');
    const worded = [...LANGUAGE_NAMES.keys()].map((code) => [
      code,
      inLanguage({ ...ENGLISH, code, locale: code }, cause),
    ]);
    return { ...state, failure: JSON.stringify(Object.fromEntries(worded)) };
  },
});
