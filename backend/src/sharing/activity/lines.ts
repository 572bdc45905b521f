import type { FundEvent } from '@fundbook/shared';
import type { EventRow } from '../../common/database/tables';
import { readEvent } from '../../ledger/events';

/**
 * Reads lines of Activity, newest first. An event with a `since`, such as an import, is one line for all the
 * revisions after that one, which are jumped over unread. Each line's `first` is the earliest that it stands for.
 */
export async function readLines<Row extends EventRow>(
  count: number,
  rowsBefore: (revision?: number) => Promise<Row[]>,
) {
  const lines: (Row & { event: FundEvent; first: number })[] = [];
  while (lines.length < count) {
    const rows = await rowsBefore(lines.at(-1)?.first);
    if (rows.length === 0) break;
    for (const row of rows) {
      if (row.revision >= (lines.at(-1)?.first ?? Infinity)) continue;
      const event = readEvent(row);
      lines.push({ ...row, event, first: 'since' in event ? event.since + 1 : row.revision });
    }
  }
  return lines;
}
