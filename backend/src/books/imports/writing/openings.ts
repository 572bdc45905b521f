// Rows that are inside a starting balance correct it once for all of them, and an undo puts that back.
import { openingOf, openingWithout, sumOf, toHundredths, type Entry } from '@fundbook/shared';
import * as z from 'zod';
import type { Writer } from '../../../common/database/database';
import type { ImportRow } from '../../../common/database/tables';
import { openingRowsOf, toEntry } from '../../../ledger/entry-rows';
import type { Actor } from '../../../ledger/fund-access';
import { writeWithin } from '../../../ledger/writer/writer';
import type { Earlier } from '../planning/openings';
import { entriesAddedBy } from '../storage/records';

/** A starting balance before its correction. */
const correctionsSchema = z.array(
  z.object({
    id: z.string(),
    version: z.int(),
    date: z.string(),
    countedOn: z.string().nullable(),
  }),
);

const openingsOf = async (tx: Writer, fundId: string) =>
  (await openingRowsOf(tx, [fundId])).map((row) => toEntry(row, []));

function writeCorrection(tx: Writer, caller: Actor, { id, fundId, version }: Entry, corrected: Entry) {
  return writeWithin(tx, {
    caller,
    changes: [{ type: 'entry_changed', fundId, entryId: id, version, corrected }],
  });
}

/** Answers what `restoreOpenings` needs, as JSON. */
export async function correctOpenings(
  tx: Writer,
  caller: Actor,
  fundId: string,
  inside: Earlier[],
): Promise<string> {
  const openings = await openingsOf(tx, fundId);
  const corrections: z.infer<typeof correctionsSchema> = [];
  for (const { placeId, net, from } of inside) {
    const opening = openingOf(openings, placeId);
    if (!opening) continue;
    await writeCorrection(tx, caller, opening, openingWithout(opening, toHundredths(net), from));
    corrections.push(opening);
  }
  return JSON.stringify(correctionsSchema.parse(corrections));
}

/** What an import's entries inside a starting balance add up to now, after any edits. Undefined if none is left. */
async function netInside(tx: Writer, row: ImportRow, { placeId, countedOn }: Entry) {
  const sums = await entriesAddedBy(tx, row)
    .select(({ fn }) => ['entries.kind', fn.sum<bigint | string>('entries.amount').as('sum')])
    .where('entries.placeId', '=', placeId)
    .where('entries.countedOn', '=', countedOn)
    .where('entries.nature', '!=', 'opening')
    .where('entries.deleted', '=', 0)
    .groupBy('entries.kind')
    .execute();
  if (sums.length === 0) return undefined;
  return sumOf(sums.map(({ kind, sum }) => (kind === 'income' ? BigInt(sum) : -BigInt(sum))));
}

export async function restoreOpenings(tx: Writer, caller: Actor, row: ImportRow): Promise<void> {
  const corrections = correctionsSchema.parse(JSON.parse(row.corrections));
  for (const opening of await openingsOf(tx, row.fundId)) {
    const net = opening.countedOn ? await netInside(tx, row, opening) : undefined;
    if (net === undefined) continue;
    const restored = openingWithout(opening, -net);
    // One that nothing has touched since also gets its date back.
    const { date, countedOn } =
      corrections.find(({ id, version }) => id === opening.id && version + 1 === opening.version) ?? restored;
    await writeCorrection(tx, caller, opening, { ...restored, date, countedOn });
  }
}
