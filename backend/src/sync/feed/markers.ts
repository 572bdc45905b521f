import type { Reader } from '../../common/database/database';
import { cursorNumber } from '../../common/paging';

/**
 * How far a reader has read a fund. It holds the time of the revision too, because a server that was restored
 * from a backup gives the same revisions to other changes.
 */
export const markerOf = (fundId: string, revision: number, at?: string | null) =>
  `${fundId} ${revision} ${at ?? ''}`;

export function readMarker(marker: string) {
  const [fundId = '', revision] = marker.split(' ');
  return { marker, fundId, revision: cursorNumber.catch(0).parse(Number(revision)) };
}

export async function markerAt(tx: Reader, fundId: string, revision: number): Promise<string> {
  const event = await tx
    .selectFrom('events')
    .select('at')
    .where('fundId', '=', fundId)
    .where('revision', '=', revision)
    .executeTakeFirst();
  return markerOf(fundId, revision, event?.at);
}
