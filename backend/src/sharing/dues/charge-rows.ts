import { linesBetween, toHundredths, ungroupedLines, type Charge, type ChargeLine } from '@fundbook/shared';
import { statementChunks } from '../../common/database/chunks';
import type { Reader, Writer } from '../../common/database/database';
import { byPerson } from './lines';
import { readFundCharges, type Choice } from './sources';

export async function readCharges(tx: Reader, fundId: string, choice?: Choice): Promise<Charge[]> {
  const charges = await readFundCharges(tx, fundId, choice);
  return charges.map((charge) => ({ ...charge, fundId, lines: byPerson(ungroupedLines(charge.lines)) }));
}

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
