import { msg, type CountedEntry, type Entry } from '@fundbook/shared';
import type { FundRow } from '../../common/database/tables';
import { Refusal } from '../../common/errors';
import { requireOpen } from '../closing';

const RECONCILED_FIELDS = ['amount', 'kind', 'placeId', 'deleted'] as const;

/** A closed period keeps its entries as they are, and a reconciliation keeps what it added up. */
export function requireUnlocked(fund: FundRow, before: Entry | undefined, after: CountedEntry): void {
  if (before) requireOpen(fund, before.date);
  requireOpen(fund, after.date, { field: 'date' });
  if (!before?.reconciliationId || RECONCILED_FIELDS.every((field) => before[field] === after[field])) return;
  throw new Refusal(
    'entry_reconciled',
    before.nature === 'move'
      ? msg(
          'A side of this move is reconciled, so it keeps its amount and place until the owner undoes the reconciliation.',
        )
      : before.nature === 'opening'
        ? msg(
            'The starting balance is reconciled, so it keeps its amount and place until the owner undoes the reconciliation.',
          )
        : msg(
            'This entry is reconciled, so it keeps its amount, kind and place until the owner undoes the reconciliation.',
          ),
  );
}
