// What a bank's line of text says about its payment.
import type { EntryKind, FundPerson } from '@fundbook/shared';
import { groupBy } from '../reading/ranking';
import { chequeNumberIn, wordsOf } from '../reading/vocabulary';

type Texts = Partial<Record<'beneficiary' | 'note' | 'invoiceNo', string | null | undefined>>;

/** References are typed in haste: FLAT05 is Flat 5. */
const referenceOf = (text: string | null | undefined) =>
  wordsOf(text ?? '')
    .replace(/(\p{L})(?=\d)/gu, '$1 ')
    .replace(/\b0+(?=\d)/g, '');

/** Answers the function that finds the one person whom an income names. A name of one word must be the whole text. */
export function mentionFinder(
  people: FundPerson[],
): (entry: Texts & { kind: EntryKind }) => FundPerson | undefined {
  const byName = groupBy(
    people.filter(({ name, retired }) => !retired && referenceOf(name)),
    ({ name }) => referenceOf(name),
  );
  const names = [...byName.keys()].map((name) => name.split(' '));
  const firstWords = new Set(names.map(([first]) => first));
  const longestFirst = [...new Set(names.map(({ length }) => length))].sort((a, b) => b - a);

  function namedIn(text: string | null | undefined): FundPerson[] {
    const words = referenceOf(text).split(' ');
    return words.flatMap((word, start) => {
      if (!firstWords.has(word)) return [];
      const runs = longestFirst.map((length) => words.slice(start, start + length));
      return (
        runs
          .map((run) => (run.length > 1 || words.length === 1 ? byName.get(run.join(' ')) : undefined))
          .find(Boolean) ?? []
      );
    });
  }
  return ({ kind, beneficiary, note }) => {
    if (kind !== 'income' || people.length < 2) return undefined;
    const [person, another] = new Set([beneficiary, note].flatMap(namedIn));
    return another ? undefined : person;
  };
}

export const chequeNamedBy = ({ beneficiary, note, invoiceNo }: Texts): string | undefined =>
  chequeNumberIn(referenceOf([beneficiary, note, invoiceNo].join(' ')));

/** In the books, a cheque's number may also stand alone. */
export const chequeOfEntry = (entry: Texts): string =>
  chequeNamedBy(entry) ?? referenceOf(entry.invoiceNo ?? entry.note);
