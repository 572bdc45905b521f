import {
  LIMITS,
  msg,
  sumOf,
  toAmount,
  toHundredths,
  type Charge,
  type ChargeInput,
  type ChargePatch,
  type Page,
  type PageQuery,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { ensureDuesCategory } from '../../ledger/paying-dues';
import type { Reader, Writer } from '../../common/database/database';
import { pastCursor } from '../../common/database/expressions';
import { invalidField, notFound } from '../../common/errors';
import { cursorNumber, cursorText, readCursor, toPage } from '../../common/paging';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { requireOpen } from '../../ledger/closing';
import { recordEvent } from '../../ledger/events';
import { fundIdOf, loadMemberFund, lockFund, requirePermission } from '../../ledger/fund-access';
import { someOf } from '../../ledger/people';
import { readCharges, replaceLines } from './charge-rows';
import { countRows, requireLinesWithinLimit, withOwnIds } from './lines';
import { chargesOf } from './sources';

function describe({ label, date, lines }: Pick<Charge, 'label' | 'date' | 'lines'>) {
  return { label, date, total: toAmount(sumOf(lines.map(({ amount }) => toHundredths(amount)))) };
}

const peopleCharged = ({ lines }: Pick<Charge, 'lines'>) => someOf(lines.map(({ personId }) => personId));

async function loadCharge(tx: Reader, fundId: string, id: string): Promise<Charge> {
  const [charge] = await readCharges(tx, fundId, { ids: [id] });
  if (!charge) throw notFound('charge');
  return charge;
}

export function listCharges({ db, userId }: Caller, fundId: string, query: PageQuery): Promise<Page<Charge>> {
  const after = readCursor(query.cursor, z.tuple([cursorText, cursorNumber]));
  return db.scan(async (tx) => {
    await loadMemberFund(tx, userId, fundId);
    let rows = chargesOf(tx, fundId).limit(query.limit + 1);
    if (after) rows = rows.where(pastCursor(['date', 'position'], 'desc', after));
    const { items, nextCursor } = toPage(await rows.execute(), query.limit, (last) => [
      last.date,
      last.position,
    ]);
    const ids = items.map(({ id }) => id);
    return { items: ids.length > 0 ? await readCharges(tx, fundId, { ids }) : [], nextCursor };
  });
}

export function addCharge(caller: Caller, fundId: string, input: ChargeInput): Promise<Charge> {
  async function read(tx: Reader, id: string) {
    await loadMemberFund(tx, caller.userId, fundId);
    return loadCharge(tx, fundId, id);
  }
  return createOnce(caller, read, async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('changeDues', fund);
    requireOpen(fund, input.date, { field: 'date' });
    if ((await countRows(tx, 'charges', fundId)) >= LIMITS.charges)
      throw invalidField(
        'label',
        msg('A fund can have at most {most, number} one-off charges', { most: LIMITS.charges }),
      );
    const row = { id: randomUUID(), fundId, label: input.label, date: input.date };
    const lines = await withOwnIds(tx, fundId, 'lines', input.lines);

    await ensureDuesCategory(tx, caller, fund, input.categoryId);
    const position = await recordEvent(tx, fund, {
      type: 'charge_added',
      charge: describe(input),
      previous: null,
      ...peopleCharged({ lines }),
    });
    await tx
      .insertInto('charges')
      .values({ ...row, position })
      .execute();
    await replaceLines(tx, { ...row, lines: [] }, lines);
    await requireLinesWithinLimit(tx, fundId, 'lines');
    return row.id;
  });
}

async function lockCharge(tx: Writer, caller: Caller, id: string) {
  const fund = await lockFund(tx, caller, await fundIdOf(tx, 'charges', id), 'charge');
  requirePermission('changeDues', fund);
  const charge = await loadCharge(tx, fund.id, id);
  requireOpen(fund, charge.date);
  return { fund, charge };
}

export function editCharge(caller: Caller, id: string, patch: ChargePatch): Promise<Charge> {
  return caller.db.write(async (tx) => {
    const { fund, charge } = await lockCharge(tx, caller, id);
    const { label = charge.label, date = charge.date } = patch;
    requireOpen(fund, date, { field: 'date' });
    const lines = patch.lines ? await withOwnIds(tx, fund.id, 'lines', patch.lines) : charge.lines;
    const changedFor = await replaceLines(tx, charge, lines);
    if (changedFor.length === 0 && label === charge.label && date === charge.date) return charge;
    if (lines.length > charge.lines.length) await requireLinesWithinLimit(tx, fund.id, 'lines');
    await tx.updateTable('charges').set({ label, date }).where('id', '=', id).execute();
    await recordEvent(tx, fund, {
      type: 'charge_changed',
      charge: describe({ label, date, lines }),
      previous: describe(charge),
      ...someOf(changedFor),
    });
    return loadCharge(tx, fund.id, id);
  });
}

export function removeCharge(caller: Caller, id: string): Promise<void> {
  return caller.db.write(async (tx) => {
    const { fund, charge } = await lockCharge(tx, caller, id);
    await tx.deleteFrom('charges').where('id', '=', id).execute();
    await recordEvent(tx, fund, {
      type: 'charge_deleted',
      charge: describe(charge),
      previous: null,
      ...peopleCharged(charge),
    });
  });
}
