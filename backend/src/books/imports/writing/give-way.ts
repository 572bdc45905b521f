import { setImmediate as nextTurn } from 'node:timers/promises';

const TURNS = 30;

/** A request takes several turns of the event loop, and would otherwise wait for a long step in each of them. */
export async function giveWay(): Promise<void> {
  for (let turn = 0; turn < TURNS; turn++) await nextTurn();
}
