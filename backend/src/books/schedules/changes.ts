import { msg, type EntryContent, type OccurrenceInput } from '@fundbook/shared';
import { invalidField } from '../../common/errors';
import type { Addition, EntryChange } from '../../ledger/writer/changes';

/** The change that adds a scheduled entry or move, with these fields in place of its own. */
export function additionOf(
  fundId: string,
  planned: Partial<EntryContent> & Pick<EntryContent, 'kind' | 'date'>,
  { otherSide: otherEdits, ...edits }: OccurrenceInput = {},
): EntryChange & Addition {
  const { otherSide, ...fields } = planned;
  // The schedule's line items would overrule a changed amount, and its shares refuse a changed kind.
  const outdated = { ...(edits.amount && { lineItems: [] }), ...(edits.kind === 'income' && { shares: [] }) };
  const input = { ...fields, nature: undefined, ...outdated, ...edits };
  if (otherEdits === null || !(otherSide ?? otherEdits)) return { type: 'entry_added', fundId, input };

  if (input.kind !== 'expense')
    throw invalidField('kind', msg('Schedule a move in the fund that the money leaves'));
  return {
    type: 'entry_added',
    fundId,
    input: { ...input, memberId: undefined, categoryId: null, lineItems: [], shares: [] },
    to: { fundId, ...otherSide, entryId: undefined, ...otherEdits },
  };
}
