import { Tally } from '@fundbook/shared';
import { instantFrom } from '../../common/clock';
import type { Writer } from '../../common/database/database';
import { insertRows, updating } from '../../common/database/prepared';
import { Refusal } from '../../common/errors';
import { rewriteEntries } from '../entry-rows';
import { insertEvents, recordEvent } from '../events';
import { provideForShares } from '../paying-dues';
import { addToTotals } from '../totals/kept-totals';
import { loadBatch, sentWith, type Batch } from './batch';
import type { WriteRequest, Written } from './changes';
import { decide } from './decide';
import { idInUse } from './proposals';

async function storeEntries(tx: Writer, { accepted }: Batch): Promise<void> {
  const newIds = new Set(accepted.flatMap(({ before, row }) => (before ? [] : row.id)));
  const latest = [...new Map(accepted.map(({ row }) => [row.id, row])).values()];
  const changed = latest.filter(({ id }) => !newIds.has(id));
  await rewriteEntries(
    tx,
    changed,
    Object.keys(changed[0] ?? {}).filter((column) => column !== 'id'),
  );
  const added = latest.filter(({ id }) => newIds.has(id));
  // The same id may have been sent to another fund at the same moment.
  if ((await insertRows(tx, 'entries', added, '(id) do nothing')) < added.length) throw idInUse();
}

const FUND_FIGURES = updating(
  ['id'],
  ['revision', 'income', 'expense', 'balance', 'currencyFixed', 'openedOn', 'storedBytes', 'updatedAt'],
);

async function storeFigures(tx: Writer, { accepted, funds }: Batch): Promise<void> {
  const tallies = new Map<string, Tally>();
  for (const step of accepted)
    tallies.set(step.row.fundId, (tallies.get(step.row.fundId) ?? new Tally()).follow([step]));
  await addToTotals(tx, tallies);
  await insertRows(
    tx,
    'funds',
    [...funds.values()].filter(({ id }) => tallies.has(id)),
    FUND_FIGURES,
  );
}

async function storeOccurrences(tx: Writer, { agenda, funds }: Batch): Promise<void> {
  for (const { fundId, actorId } of await agenda.store(tx)) {
    const fund = funds.get(fundId);
    if (fund)
      await recordEvent(tx, { ...fund, actorId, now: fund.updatedAt }, { type: 'occurrences_changed' });
  }
}

function judge(batch: Batch, { caller, changes, explain }: WriteRequest): Written[] | Refusal {
  const now = instantFrom(caller.clock);
  const written: Written[] = [];
  try {
    batch.allOrNone(() =>
      changes.forEach((change) => written.push(decide(batch, caller.userId, now, change))),
    );
    return written;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const refused = changes[written.length];
    return explain && refused ? explain(error, refused) : error;
  }
}

/** First shares give a fund a category for their payments. A job that holds the fund does that once it is done. */
async function followShares(tx: Writer, batch: Batch, { caller, changes }: WriteRequest): Promise<void> {
  for (const fundId of new Set(
    changes.flatMap((change) => (sentWith(change)?.shares?.length ? change.fundId : [])),
  )) {
    const fund = batch.fundFor({ actorId: caller.userId, now: instantFrom(caller.clock) }, fundId);
    if (fund && !fund.heldBy && batch.accepted.some(({ row }) => row.fundId === fundId))
      await provideForShares(tx, caller, fund);
  }
}

/**
 * The one way that entries are written. It locks the funds, judges each request in turn, and stores entries,
 * events and totals with a statement for each table. A request that is refused leaves the others standing.
 */
export async function writeBatch(tx: Writer, requests: WriteRequest[]): Promise<(Written[] | Refusal)[]> {
  const batch = await loadBatch(tx, requests);
  const outcomes = requests.map((request) => judge(batch, request));
  await storeEntries(tx, batch);
  await insertEvents(
    tx,
    batch.accepted.map(({ event }) => event),
  );
  await storeFigures(tx, batch);
  await storeOccurrences(tx, batch);
  for (const [index, request] of requests.entries())
    if (Array.isArray(outcomes[index])) await followShares(tx, batch, request);
  return outcomes;
}

/** Writes entries as part of a larger transaction, which a refusal undoes. */
export async function writeWithin(tx: Writer, request: WriteRequest): Promise<Written[]> {
  if (request.changes.length === 0) return [];
  const [outcome = []] = await writeBatch(tx, [request]);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** Judges a request as the writer would, and stores nothing. */
export async function rehearse(tx: Writer, request: WriteRequest): Promise<Written[]> {
  const outcome = judge(await loadBatch(tx, [request]), request);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
