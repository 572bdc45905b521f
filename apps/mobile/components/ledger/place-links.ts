import { magnitude, toAmount, type Day, type Hundredths } from '@fundbook/shared';
import { router } from 'expo-router';

const openNewEntry = (params: Record<string, string>) => router.push({ pathname: '/entry/new', params });

export const openNewMove = (fund: string, placeId: string) => openNewEntry({ fund, nature: 'move', placeId });

export const openNewOpening = (fund: string, placeId: string, date: Day) =>
  openNewEntry({ fund, nature: 'opening', kind: 'income', placeId, date });

/** Opens the move that takes this much out of a pocket: a reimbursement if it is negative, or else a handing over. */
export function openPocketMove(fund: string, pocketId: string, held: Hundredths, note = ''): void {
  const [placeId, to] = held < 0n ? [fund, pocketId] : [pocketId, fund];
  openNewEntry({ fund, nature: 'move', amount: toAmount(magnitude(held)), placeId, to, note });
}

export const openReconcile = (id: string, place: string) =>
  router.push({ pathname: '/fund/[id]/reconcile', params: { id, place } });
