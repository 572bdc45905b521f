import {
  groupedLines,
  linesBetween,
  toAmount,
  toHundredths,
  type Charge,
  type ChargeLine,
  type FundCharge,
} from '@fundbook/shared';
import { statementChunks } from '../../common/database/chunks';
import type { Reader, Writer } from '../../common/database/database';
import type { Choice } from './lines';

export const chargesOf = (tx: Reader, fundId: string) =>
  tx
    .selectFrom('charges')
    .selectAll()
    .where('fundId', '=', fundId)
    .orderBy('date', 'desc')
    .orderBy('position', 'desc');

export async function readCharges(
  tx: Reader,
  fundId: string,
  { ids, personIds }: Choice = {},
): Promise<Charge[]> {
  let rows = chargesOf(tx, fundId);
  let lines = tx.selectFrom('chargeLines').select('chargeId').where('fundId', '=', fundId);
  if (ids) [rows, lines] = [rows.where('id', 'in', ids), lines.where('chargeId', 'in', ids)];
  if (personIds) {
    lines = lines.where('personId', 'in', personIds);
    rows = rows.where('id', 'in', lines);
  }
  const charges = new Map<string, Charge>(
    (await rows.execute()).map((row) => [row.id, { ...row, lines: [] }]),
  );
  if (charges.size === 0) return [];
  for (const { chargeId, personId, amount } of await lines
    .select(['personId', 'amount'])
    .orderBy('personId')
    .execute())
    charges.get(chargeId)?.lines.push({ personId, amount: toAmount(amount) });
  return [...charges.values()];
}

export const toFundCharge = (charge: Charge): FundCharge => ({
  ...charge,
  lines: groupedLines(charge.lines),
});

/** Stores `lines` in place of those that the charge was read with. Answers whose lines changed. */
export async function replaceLines(
  tx: Writer,
  { id: chargeId, fundId, lines: before }: Charge,
  lines: ChargeLine[],
) {
  const { set, removed } = linesBetween(before, lines);
  const personIds = [...set, ...removed].map(({ personId }) => personId);
  for (const some of statementChunks(personIds)) {
    await tx
      .deleteFrom('chargeLines')
      .where('fundId', '=', fundId)
      .where('personId', 'in', some)
      .where('chargeId', '=', chargeId)
      .execute();
  }
  for (const some of statementChunks(set)) {
    await tx
      .insertInto('chargeLines')
      .values(
        some.map(({ personId, amount }) => ({ fundId, chargeId, personId, amount: toHundredths(amount) })),
      )
      .execute();
  }
  return personIds;
}
