import { closedThroughPhrase, isClosed, type Day, type Phrase } from '@fundbook/shared';
import type { Writer } from '../common/database/database';
import type { FundRow } from '../common/database/tables';
import { Refusal } from '../common/errors';
import { recordEvent } from './events';
import { updateFund, type LockedFund } from './fund-access';

interface Cause {
  /** The field of the request that holds the day. */
  field?: string;
  /** A sentence on what the closing keeps from happening, where that is not plain. */
  because?: Phrase;
}

/** Refuses a change to the figures of a closed day. Read the fund under its lock. */
export function requireOpen(
  fund: Pick<FundRow, 'closedThrough'>,
  day: Day,
  { field, because }: Cause = {},
): void {
  if (!isClosed(fund, day)) return;
  const closed = closedThroughPhrase(fund);
  throw new Refusal('period_closed', because ? () => `${closed()} ${because()}` : closed, {
    ...(field && { fields: { [field]: closed } }),
    extra: { closedThrough: fund.closedThrough },
  });
}

/** An earlier day than before, or none, reopens the books. */
export async function closeBooks(tx: Writer, fund: LockedFund, closedThrough: Day | null): Promise<void> {
  const wasClosedThrough = fund.closedThrough;
  if (closedThrough === wasClosedThrough) return;
  const type = closedThrough && !isClosed(fund, closedThrough) ? 'books_closed' : 'books_reopened';
  await updateFund(tx, fund, { closedThrough });
  await recordEvent(tx, fund, { type, closedThrough, wasClosedThrough });
}
