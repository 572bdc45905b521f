import { numberText, t, type Entry, type EntrySnapshot } from '@fundbook/shared';
import { ENTRY_FIELDS, fieldsChanged } from '@/components/entry-facts/wording';
import type { NameOf } from '@/hooks/data/people';
import type { PlaceOf } from '@/hooks/data/places';
import { dotted } from '@/lib/i18n/format';
import { reapplied } from '@/lib/sync/writes';

interface Difference {
  label: string;
  /** The saved copy's value, then the user's. */
  cells: [string, string];
}

/** The user's side is exactly what Re-apply would save, so that nothing which it replaces goes unseen. */
export function differences(
  { server, seen, mine }: Record<'server' | 'seen' | 'mine', Entry>,
  nameOf: NameOf,
  placeOf: PlaceOf,
): Difference[] {
  const outcome = mine.deleted ? mine : { ...mine, ...reapplied(server, seen, mine) };
  const replaced = fieldsChanged(server, outcome);
  const fields = [...new Set([...fieldsChanged(server, mine), ...replaced])].map((field): Difference => {
    const { label, of } = ENTRY_FIELDS[field];
    const textOf = (entry: EntrySnapshot) => of(entry, nameOf, placeOf) ?? t('(none)');
    return {
      label,
      cells: [textOf(server), replaced.includes(field) ? textOf(outcome) : t('(not changed)')],
    };
  });
  if (server.deleted === mine.deleted) return fields;
  const stateOf = ({ deleted }: Entry) => (deleted ? t('Deleted') : t('Kept'));
  return [{ label: t('Entry'), cells: [stateOf(server), stateOf(mine)] }, ...fields];
}

export function receiptsRow(server: Entry, added: number, removed: number): Difference[] {
  if (added + removed === 0) return [];
  const edits = dotted(
    added > 0 && t('{added, number} added', { added }),
    removed > 0 && t('{removed, number} removed', { removed }),
  );
  return [{ label: t('Receipts'), cells: [numberText(server.receipts.length), edits] }];
}

export function reapplyingText(server: Entry, mine: Entry): string {
  if (mine.deleted) return t('Re-applying deletes the saved copy. Discarding keeps it.');
  return server.deleted
    ? t('Re-applying restores it with your changes. Discarding leaves it deleted.')
    : t('Re-applying saves the values under “Your copy”, and keeps the rest.');
}
