import { linesTotal, toAmount } from './money';
import {
  entryContentSchema,
  entrySnapshotSchema,
  type Entry,
  type EntryContent,
  type EntryEdits,
  type EntryInput,
  type EntrySnapshot,
  type Line,
} from './schemas/entry';

/** The schema leaves out all that is not content. */
export const contentOf = (entry: EntryContent): EntryContent => entryContentSchema.parse(entry);
export const snapshotOf = (entry: EntrySnapshot): EntrySnapshot => entrySnapshotSchema.parse(entry);

export function numberedLines(entryId: string, lines: Line[]): Entry['lineItems'] {
  return lines.map((line, index) => ({ ...line, id: `${entryId}:${index + 1}`, entryId }));
}

export const canBeSplit = ({ kind, nature }: Pick<EntryContent, 'kind' | 'nature'>): boolean =>
  kind === 'expense' && nature === 'ordinary';

/** An absent field stays and null clears it. Line items decide the amount. Only an ordinary entry keeps them, or a category. */
export function editedContent(current: EntryContent, edits: EntryEdits, authorId: string): EntryContent {
  const given = Object.fromEntries(Object.entries(edits).filter(([, value]) => value !== undefined));
  const next = contentOf({
    ...current,
    ...given,
    ...(edits.memberId === null && { memberId: authorId }),
    ...(edits.placeId === null && { placeId: '' }),
    otherSide: current.otherSide && {
      ...current.otherSide,
      placeId: edits.otherSide?.placeId ?? current.otherSide.placeId,
      amount: current.otherSide.amount && (edits.otherSide?.amount ?? current.otherSide.amount),
    },
  });
  if (next.lineItems.length > 0) next.amount = toAmount(linesTotal(next.lineItems));
  if (!canBeSplit(next)) next.shares = [];
  return next.nature === 'ordinary' ? next : { ...next, categoryId: null, lineItems: [] };
}

export function newContent(
  input: EntryEdits & Pick<EntryInput, 'kind' | 'date'>,
  authorId: string,
): EntryContent {
  const { kind, date } = input;
  return editedContent(
    entryContentSchema.parse({ kind, date, amount: '0.00', memberId: authorId }),
    input,
    authorId,
  );
}

/** The fields of `after` that differ from `before`. */
export function editsBetween(before: EntryContent, after: EntryContent): Partial<EntryContent> {
  const old: Record<string, unknown> = contentOf(before);
  return Object.fromEntries(
    Object.entries(contentOf(after)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(old[field]),
    ),
  );
}

/** The order of every list of entries: by date, then by creation, newest first. */
export function newestFirst(
  a: Pick<Entry, 'date' | 'position'>,
  b: Pick<Entry, 'date' | 'position'>,
): number {
  if (a.date === b.date) return b.position - a.position;
  return a.date < b.date ? 1 : -1;
}
