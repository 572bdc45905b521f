export function countWhere<T>(items: readonly T[], holds: (item: T, index: number) => unknown): number {
  return items.reduce((count, item, index) => count + (holds(item, index) ? 1 : 0), 0);
}

/** All that share the highest score, in their order. */
export function allBestBy<T>(items: readonly T[], scoreOf: (item: T) => number): T[] {
  const scores = items.map(scoreOf);
  const best = scores.reduce((highest, score) => Math.max(highest, score), -Infinity);
  return items.filter((_, index) => scores[index] === best);
}

export const bestBy = <T>(items: readonly T[], scoreOf: (item: T) => number): T | undefined =>
  allBestBy(items, scoreOf)[0];

export function groupBy<T>(items: Iterable<T>, keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}
