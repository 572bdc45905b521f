import { monthOf, type Day, type Month } from '@fundbook/shared';
import type { LedgerLine } from '@/lib/sync/ledger';

export type LedgerItem = LedgerLine | { month: Month } | { upcoming: true };

/** The lines, newest first, under their headings: those after today under "Coming up", the rest by month. */
export function withHeadings(
  lines: LedgerLine[],
  today: Day,
  showsUpcoming: boolean,
  hasScheduled: boolean,
): LedgerItem[] {
  const upcoming = lines.filter(({ entry }) => entry.date > today);
  const items: LedgerItem[] =
    upcoming.length > 0 || hasScheduled ? [{ upcoming: true }, ...(showsUpcoming ? upcoming : [])] : [];
  let current = '';
  for (const line of lines.slice(upcoming.length)) {
    const month = monthOf(line.entry.date);
    if (month !== current) items.push({ month });
    current = month;
    items.push(line);
  }
  return items;
}

export function keyOf(item: LedgerItem): string {
  if ('entry' in item) return item.entry.id;
  return 'month' in item ? item.month : 'upcoming';
}
