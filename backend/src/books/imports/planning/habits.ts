import { searchable } from '@fundbook/shared';
import type { EntryFileRow } from '../reading/file-row';
import { bestBy, groupBy } from '../reading/ranking';
import type { Books, Habit } from './books';
import { mentionFinder } from './mentions';

function usual<Item>(
  habits: Habit[],
  idOf: (habit: Habit) => string | null,
  items: Map<string, Item>,
): Item | undefined {
  const uses = [...groupBy(habits, (habit) => idOf(habit) ?? '')].filter(([id]) => items.has(id));
  const [id = ''] = bestBy(uses, ([, group]) => group.reduce((sum, { count }) => sum + count, 0)) ?? [];
  return items.get(id);
}

/** Gives a known beneficiary's rows its usual category and person, where the file names none. */
function followBeneficiaries(rows: EntryFileRow[], habits: Habit[], books: Books): void {
  if (habits.length === 0) return;
  const categories = new Map(books.categories.map((category) => [category.id, category]));
  const people = new Map(books.people.flatMap((person) => (person.retired ? [] : [[person.id, person]])));
  const byName = groupBy(habits, ({ beneficiary }) => searchable(beneficiary ?? ''));
  for (const [name, ofName] of groupBy(rows, ({ entry }) =>
    entry.nature ? '' : (entry.beneficiary ?? ''),
  )) {
    const known = name ? byName.get(searchable(name)) : undefined;
    if (!known) continue;
    const category = usual(known, ({ categoryId }) => categoryId, categories);
    const person = usual(known, ({ memberId }) => memberId, people);
    for (const { entry } of ofName) {
      if (category && !entry.categoryId) ({ id: entry.categoryId, name: entry.categoryName } = category);
      if (person && !entry.memberId) ({ id: entry.memberId, name: entry.memberName } = person);
    }
  }
}

/** Fills in what the file leaves open. Income whose text names a person is theirs, and dues unless it is usually something else. */
export function followHabits(rows: EntryFileRow[], habits: Habit[], books: Books): void {
  const mentionedIn = mentionFinder(books.people);
  const payments = rows.flatMap(({ entry }) => {
    const person = !entry.nature && !entry.memberId && mentionedIn(entry);
    return person ? Object.assign(entry, { memberId: person.id, memberName: person.name }) : [];
  });
  followBeneficiaries(rows, habits, books);

  const ofDues = books.categories.filter(({ paysDues }) => paysDues);
  const commonest =
    usual(habits, ({ categoryId }) => categoryId, new Map(ofDues.map((dues) => [dues.id, dues]))) ??
    ofDues[0];
  for (const entry of payments.filter(({ categoryId }) => !categoryId)) {
    const text = searchable([entry.beneficiary, entry.note].join(' '));
    const category = ofDues.find(({ name }) => text.includes(searchable(name))) ?? commonest;
    if (category) ({ id: entry.categoryId, name: entry.categoryName } = category);
  }
}
