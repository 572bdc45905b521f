import { toAmount, type ChargeSources, type FundCharge, type FundPlan } from '@fundbook/shared';
import { sql } from 'kysely';
import type { Reader } from '../../common/database/database';

/** Which rows to read. With `personIds`, only those people's lines come with them. */
export interface Choice {
  ids?: string[];
  personIds?: string[] | undefined;
}

/** Most people pay alike, so the database hands over a few rows in place of one for each person. */
const PEOPLE = sql<string>`string_agg("personId", ' ')`.as('people');
const alike = ({ amount, people }: { amount: bigint; people: string }) => ({
  amount: toAmount(amount),
  personIds: people.split(' '),
});

export async function readFundPlans(tx: Reader, fundId: string, { ids, personIds }: Choice = {}) {
  const rows = await tx
    .selectFrom('duesPlans')
    .selectAll()
    .where('fundId', '=', fundId)
    .orderBy('position')
    .execute();
  const plans = new Map<string, FundPlan & { position: number }>();
  for (const row of rows) if (!ids || ids.includes(row.id)) plans.set(row.id, { ...row, rates: [] });
  if (plans.size === 0) return [];
  let rates = tx
    .selectFrom('rates')
    .select(['planId', 'holdsFrom', 'amount', PEOPLE])
    .where('fundId', '=', fundId)
    .groupBy(['amount', 'holdsFrom', 'planId']);
  if (ids) rates = rates.where('planId', 'in', ids);
  if (personIds) rates = rates.where('personId', 'in', personIds);
  for (const row of await rates.execute())
    plans.get(row.planId)?.rates.push({ ...alike(row), from: row.holdsFrom || null });
  return [...plans.values()];
}

export const chargesOf = (tx: Reader, fundId: string) =>
  tx
    .selectFrom('charges')
    .selectAll()
    .where('fundId', '=', fundId)
    .orderBy('date', 'desc')
    .orderBy('position', 'desc');

export async function readFundCharges(
  tx: Reader,
  fundId: string,
  { ids, personIds }: Choice = {},
): Promise<FundCharge[]> {
  let rows = chargesOf(tx, fundId);
  let lines = tx.selectFrom('chargeLines').select('chargeId').where('fundId', '=', fundId);
  if (ids) [rows, lines] = [rows.where('id', 'in', ids), lines.where('chargeId', 'in', ids)];
  if (personIds) {
    lines = lines.where('personId', 'in', personIds);
    rows = rows.where('id', 'in', lines);
  }
  const charges = new Map<string, FundCharge>(
    (await rows.execute()).map((row) => [row.id, { ...row, lines: [] }]),
  );
  if (charges.size === 0) return [];
  for (const row of await lines.select(['amount', PEOPLE]).groupBy(['amount', 'chargeId']).execute())
    charges.get(row.chargeId)?.lines.push(alike(row));
  return [...charges.values()];
}

export async function readChargeSources(
  tx: Reader,
  fundId: string,
  personIds?: string[],
): Promise<ChargeSources> {
  return {
    duesPlans: await readFundPlans(tx, fundId, { personIds }),
    charges: await readFundCharges(tx, fundId, { personIds }),
  };
}
