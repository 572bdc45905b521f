import { searchable } from '@fundbook/shared';
import type { EntryFileRow } from '../reading/file-row';
import { bestBy, groupBy } from '../reading/ranking';
import type { Books, Habit } from './books';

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
export function followHabits(rows: EntryFileRow[], habits: Habit[], books: Books): void {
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
