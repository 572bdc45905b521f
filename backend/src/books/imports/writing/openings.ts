// Rows that are inside a starting balance correct it once for all of them, and an undo puts that back.
import {
  dayCounted,
  kindAndAmountOf,
  openingOf,
  openingWithout,
  toHundredths,
  type Entry,
} from '@fundbook/shared';
import * as z from 'zod';
import type { Writer } from '../../../common/database/database';
import { openingRowsOf, toEntry } from '../../../ledger/entry-rows';
import type { Actor } from '../../../ledger/fund-access';
import { writeWithin } from '../../../ledger/writer/writer';
import type { Earlier } from '../planning/openings';

/** A starting balance before its correction, and what was taken out of it. */
const correctionsSchema = z.array(
  z.object({
    id: z.string(),
    version: z.int(),
    date: z.string(),
    countedOn: z.string().nullable(),
    net: z.string(),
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
    const together = { ...opening, ...kindAndAmountOf(toHundredths(net)), date: from, deleted: false };
    await writeCorrection(tx, caller, opening, openingWithout(opening, together));
    corrections.push({ ...opening, net });
  }
  return JSON.stringify(correctionsSchema.parse(corrections));
}

export async function restoreOpenings(
  tx: Writer,
  caller: Actor,
  fundId: string,
  corrections: string,
): Promise<void> {
  const openings = await openingsOf(tx, fundId);
  for (const { id, version, date, countedOn, net } of correctionsSchema.parse(JSON.parse(corrections))) {
    const opening = openings.find((entry) => entry.id === id);
    // One that has been deleted or redated since no longer leaves these rows out.
    if (!opening || dayCounted(opening) !== (countedOn ?? date)) continue;
    const reversal = { ...opening, ...kindAndAmountOf(-toHundredths(net)), deleted: false };
    const restored = openingWithout(opening, reversal);
    const isUntouched = opening.version === version + 1;
    await writeCorrection(tx, caller, opening, isUntouched ? { ...restored, date, countedOn } : restored);
  }
}
