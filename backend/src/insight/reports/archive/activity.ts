import type { Reader } from '../../../common/database/database';
import { UNTOLD, readEvent } from '../../../ledger/events';
import { nameOfUser } from '../../../ledger/users';
import type { Append } from '../files/spool';
import type { Turn } from '../files/turns';

const EVENTS_PER_PIECE = 100;

/** Every event that Activity and entries' histories tell of, oldest first, as a line of JSON each. */
export async function writeActivity(tx: Reader, fundId: string, turn: Turn, append: Append): Promise<void> {
  for (let after = 0; ;) {
    turn.requireWanted();
    const rows = await eventsAfter(tx, fundId, after);
    const lines = rows.map(({ revision, at, actorId, actorName, ...row }) =>
      JSON.stringify({ revision, at, actorId, actorName, event: readEvent(row) }),
    );
    await append(lines.map((line) => `${line}\n`).join(''));
    const last = rows[EVENTS_PER_PIECE - 1];
    if (!last) return;
    after = last.revision;
  }
}

function eventsAfter(tx: Reader, fundId: string, revision: number) {
  return tx
    .selectFrom('events')
    .selectAll()
    .select(nameOfUser('events.actorId').as('actorName'))
    .where('fundId', '=', fundId)
    .where('revision', '>', revision)
    .where('type', 'not in', UNTOLD)
    .orderBy('revision')
    .limit(EVENTS_PER_PIECE)
    .execute();
}
