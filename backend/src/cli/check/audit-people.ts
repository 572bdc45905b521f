import { NO_PERSON, personFinder } from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import { readPeople } from '../../ledger/people';

/** Every member is a person, and nothing names someone who was merged away or deleted. */
export async function auditPeople(
  tx: Reader,
  fundId: string,
  report: (problem: string) => void,
): Promise<void> {
  const personOf = personFinder(await readPeople(tx, fundId));
  const members = await tx.selectFrom('memberships').select('userId').where('fundId', '=', fundId).execute();
  for (const { userId } of members) if (!personOf(userId)) report(`member ${userId} is none of its people`);

  const naming = {
    entries: tx.selectFrom('entries').select('memberId as id').distinct().where('fundId', '=', fundId),
    rates: tx.selectFrom('rates').select('personId as id').distinct().where('fundId', '=', fundId),
    charges: tx.selectFrom('chargeLines').select('personId as id').distinct().where('fundId', '=', fundId),
  };
  for (const [things, named] of Object.entries(naming)) {
    for (const { id } of await named.execute())
      if (id !== NO_PERSON && personOf(id)?.id !== id)
        report(`some ${things} name ${id}, who is none of its people`);
  }
}
