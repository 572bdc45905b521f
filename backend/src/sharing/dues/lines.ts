import { LIMITS, msg } from '@fundbook/shared';
import { sql } from 'kysely';
import type { Reader } from '../../common/database/database';
import { invalidField } from '../../common/errors';
import { findPeople } from '../../ledger/people';

/** A fixed order for answers. */
export const byPerson = <Line extends { personId: string }>(lines: Line[]): Line[] =>
  lines.toSorted((a, b) => Number(a.personId > b.personId) - Number(a.personId < b.personId));

/** Gives each line its person's own id. Someone from outside the fund, or named twice, is refused by their line. */
export async function withOwnIds<Line extends { personId: string; from?: string | null }>(
  tx: Reader,
  fundId: string,
  field: string,
  lines: Line[],
): Promise<Line[]> {
  const people = await findPeople(
    tx,
    fundId,
    lines.map(({ personId }) => personId),
  );
  const seen = new Set<string>();
  return lines.map((line, index) => {
    const [person, at] = [people.get(line.personId), `${field}.${index}.personId`];
    if (!person) throw invalidField(at, msg('Choose a person in this fund'));
    const slot = `${person.id} ${line.from}`;
    if (seen.has(slot)) throw invalidField(at, msg('“{name}” is listed twice', { name: person.name }));
    seen.add(slot);
    return { ...line, personId: person.id };
  });
}

export async function countRows(
  tx: Reader,
  table: 'duesPlans' | 'rates' | 'charges' | 'chargeLines',
  fundId: string,
) {
  const rows = tx
    .selectFrom(table)
    .select(sql<bigint>`count(*)`.as('count'))
    .where('fundId', '=', fundId);
  return Number((await rows.executeTakeFirstOrThrow()).count);
}

/** Every member's device holds them all. */
export async function requireLinesWithinLimit(tx: Reader, fundId: string, field: string): Promise<void> {
  const most = LIMITS.duesLines;
  if ((await countRows(tx, 'rates', fundId)) + (await countRows(tx, 'chargeLines', fundId)) > most)
    throw invalidField(
      field,
      msg('A fund can have at most {most, number} rates and lines of charges', { most }),
    );
}
