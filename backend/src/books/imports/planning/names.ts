// Finds the category, person and place that each row names, and notes those that the fund lacks.
import {
  LIMITS,
  NO_PERSON,
  caseless,
  msg,
  nameKeyOf,
  namesOfPeople,
  searchable,
  sumOf,
  toHundredths,
  type EntryKind,
} from '@fundbook/shared';
import { createHash } from 'node:crypto';
import type { Doubt } from '../reading/doubts';
import { setAside, type EntryFileRow, type RowEntry } from '../reading/file-row';
import { inAnyLanguage, pocketReader } from '../reading/own-export';
import { groupBy } from '../reading/ranking';
import type { Books } from './books';
import type { Makes } from './plan-schema';

type Named = Makes['people'][number];

/** The same for a name each time that an import is planned, so that two plans can be compared. */
function idFrom(seed: string): string {
  return createHash('sha256')
    .update(seed)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** Matches a name exactly if it can, and else as search does. A name that matches nothing gets a new id. */
function directoryOf(
  known: Named[],
  seed: string,
  keyOfNew: (name: string) => string,
  special?: (name: string) => Named | undefined,
) {
  const [exact, loose] = [caseless, searchable].map(
    (keyOf) => new Map(known.map((item) => [keyOf(item.name), item])),
  );
  const [found, made] = [new Map<string, Named>(), new Map<string, Named>()];
  function make(name: string): Named {
    const key = keyOfNew(name);
    const item = made.get(key) ?? { id: idFrom(`${seed} ${key}`), name };
    made.set(key, item);
    return item;
  }
  return (name: string): Named => {
    const item =
      found.get(name) ??
      exact?.get(caseless(name)) ??
      loose?.get(searchable(name)) ??
      special?.(name) ??
      make(name);
    found.set(name, item);
    return item;
  };
}

interface Naming {
  importId: string;
  placeId: string;
  /** Names that differ in our own export were different things. */
  isOwnExport: boolean;
}

export function resolveNames(
  rows: EntryFileRow[],
  books: Books,
  { importId, placeId, isOwnExport }: Naming,
): void {
  const keyOfNew = isOwnExport ? nameKeyOf : searchable;
  const isNobody = inAnyLanguage(() => namesOfPeople([]).get(NO_PERSON) ?? '');
  const isFirstPlace = inAnyLanguage(msg('Main|the name of a first place'));
  const tagged = namesOfPeople(books.people);
  // Of two namesakes the later wins, so retired people go first.
  const people = books.people
    .toSorted((a, b) => Number(b.retired) - Number(a.retired))
    .flatMap(({ id, name }) => [
      { id, name },
      { id, name: tagged.get(id) ?? name },
    ]);
  const category = directoryOf(books.categories, `${importId} category`, keyOfNew);
  const person = directoryOf(people, `${importId} person`, keyOfNew, (name) =>
    isNobody(name) ? { id: NO_PERSON, name } : undefined,
  );
  const place = directoryOf(books.places, `${importId} place`, keyOfNew, (name) =>
    isFirstPlace(name) ? { id: books.fundId, name } : undefined,
  );

  const ownerOf = pocketReader();

  for (const { entry } of rows) {
    if (entry.placeName && !books.places.some(({ name }) => name === entry.placeName))
      entry.pocketOf = ownerOf(entry.placeName);
    if (entry.nature) entry.categoryName = undefined;
    if (entry.categoryName)
      ({ id: entry.categoryId, name: entry.categoryName } = category(entry.categoryName));
    if (entry.memberName) ({ id: entry.memberId, name: entry.memberName } = person(entry.memberName));
    for (const share of entry.shares ?? []) ({ id: share.personId, name: share.name } = person(share.name));
    entry.placeId = entry.pocketOf
      ? person(entry.pocketOf).id
      : entry.placeName
        ? place(entry.placeName).id
        : placeId;
  }
}

/** Sets aside the rows whose place cannot take them. */
export function checkPlaces(rows: EntryFileRow[], { places, mayAddPlaces }: Books): void {
  for (const row of rows) {
    const { placeId, placeName: value, pocketOf } = row.entry;
    if ([...(pocketOf ?? value ?? '')].length > LIMITS.label) setAside(row, { code: 'tooLong', value });
    if (!value || pocketOf) continue;
    const place = places.find(({ id }) => id === placeId);
    if (place ? place.retired : !mayAddPlaces)
      setAside(row, { code: place ? 'retiredPlace' : 'noPlace', value });
  }
}

/** Beside this many times as much expense, a category's income is taken for refunds. */
const EXPENSE_TO_REFUNDS = 4n;

function kindOfCategory(entries: RowEntry[]): EntryKind | 'both' {
  const total = (kind: EntryKind) =>
    sumOf(entries.map((entry) => (entry.kind === kind ? toHundredths(entry.amount) : 0n)));
  if (total('expense') === 0n) return 'income';
  return total('expense') >= total('income') * EXPENSE_TO_REFUNDS ? 'expense' : 'both';
}

/** What the fund must be given before these rows can be added. */
export function namesToMake(rows: EntryFileRow[], books: Books): { makes: Makes; doubts: Doubt[] } {
  function lacking(known: Named[], named: [id?: string, name?: string][]): Named[] {
    const ids = new Set([NO_PERSON, ...known.map(({ id }) => id)]);
    return [...new Map(named.filter(([, name]) => name).map(([id = '', name = '']) => [id, name]))].flatMap(
      ([id, name]) => (ids.has(id) ? [] : { id, name }),
    );
  }
  const entries = rows.map(({ entry }) => entry);
  const byCategory = groupBy(entries, ({ categoryId = '' }) => categoryId);
  const makes: Makes = {
    categories: lacking(
      books.categories,
      entries.map((entry) => [entry.categoryId, entry.categoryName]),
    ).map((category) => ({ ...category, kind: kindOfCategory(byCategory.get(category.id) ?? []) })),
    people: lacking(
      books.people,
      entries.flatMap((entry): [string?, string?][] => [
        [entry.memberId, entry.memberName],
        [entry.placeId, entry.pocketOf],
        ...(entry.shares ?? []).map(({ personId, name }): [string, string] => [personId, name]),
      ]),
    ),
    places: lacking(
      books.places,
      entries.map((entry) => [entry.placeId, entry.pocketOf ? undefined : entry.placeName]),
    ),
  };
  const roles = { categories: 'category', people: 'member', places: 'place' } as const;
  const doubts = (['categories', 'people', 'places'] as const).flatMap((things): Doubt[] =>
    makes[things].length > 0 && books[things].length + makes[things].length > LIMITS[things]
      ? [{ type: 'tooMany', role: roles[things], most: LIMITS[things] }]
      : [],
  );
  return { makes, doubts };
}
