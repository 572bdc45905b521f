import { entryChangeBy, isClosed, may, t, type BulkInput, type Fund } from '@fundbook/shared';
import type { ShownEntry } from '@/lib/sync/overlay';

export type BulkChange = Omit<BulkInput, 'entries'>;

interface Obstacle {
  holds(entry: ShownEntry): unknown;
  textFor(count: number): string;
}

/** Parts the entries that can take a change from those that the server would refuse, and says why it would. */
export function sortOut(entries: ShownEntry[], { action, set }: BulkChange, fund: Fund, userId: string) {
  const obstacles: Obstacle[] = [
    {
      holds: (entry) => !may(entryChangeBy(userId, entry), fund),
      textFor: (count) =>
        t('Recorded by someone else, which only the owner can change: {count, number}', { count }),
    },
    {
      holds: ({ date }) => isClosed(fund, date),
      textFor: (count) => t('In a closed period: {count, number}', { count }),
    },
    {
      holds: ({ nature }) => set && nature !== 'ordinary',
      textFor: (count) =>
        t('Moves and starting balances, which are edited one at a time: {count, number}', { count }),
    },
    {
      holds: ({ reconciliationId, placeId }) =>
        reconciliationId && (!set || (set.placeId ?? placeId) !== placeId),
      textFor: (count) => t('Reconciled: {count, number}', { count }),
    },
    {
      holds: ({ isWaiting }) => isWaiting,
      textFor: (count) => t('Waiting to sync: {count, number}', { count }),
    },
  ];
  let free = entries;
  const causes = obstacles.flatMap(({ holds, textFor }) => {
    const before = free.length;
    free = free.filter((entry) => !holds(entry));
    return free.length < before ? textFor(before - free.length) : [];
  });
  return { free, causes };
}
