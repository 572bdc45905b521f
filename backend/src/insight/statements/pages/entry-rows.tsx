import { NO_PERSON, dayText, dotted, sumOf, t, toHundredths, type Place } from '@fundbook/shared';
import { readOtherSide } from '../../../ledger/entry-rows';
import type { FundSummary } from '../fund-figures';
import type { ListedEntry } from '../listed-entries';
import { Row, columnSums, inTwoColumns } from './Table';

interface Ledger {
  entries: ListedEntry[];
  /** The reader's. No other fund is named. */
  ownFunds: { id: string; name: string }[];
  summary: FundSummary;
  people: Map<string, string>;
  places: Place[];
}

export const pocketText = (name: string) => t('{name}’s pocket', { name });

const changeOf = ({ kind, amount }: ListedEntry) => (kind === 'income' ? amount : -amount);

/** Every entry of the period, with the balance after it. */
export function* entryRows({ entries, ownFunds, summary, people, places }: Ledger) {
  const placeNames = new Map(places.flatMap(({ id, name, isPocket }) => (isPocket ? [] : [[id, name]])));
  const placeName = (id: string) => placeNames.get(id) ?? pocketText(people.get(id) ?? '');

  function wordsFor(entry: ListedEntry) {
    const place = (placeNames.size > 1 || entry.placeId !== entry.fundId) && placeName(entry.placeId);
    if (entry.nature === 'opening') return { label: t('Starting balance'), details: [place, entry.note] };
    if (entry.nature === 'move') {
      const side = readOtherSide(entry);
      const other =
        side?.fundId === entry.fundId
          ? placeName(side.placeId)
          : (ownFunds.find(({ id }) => id === side?.fundId)?.name ?? t('another fund'));
      const label =
        entry.kind === 'income' ? t('Moved from {other}', { other }) : t('Moved to {other}', { other });
      return { label, details: [place, entry.note] };
    }
    const category = summary.categories.get(entry.categoryId ?? '') ?? t('Uncategorised');
    const facts = dotted(
      entry.beneficiary && category,
      entry.memberId !== NO_PERSON && people.get(entry.memberId),
      place,
      entry.invoiceNo && t('Invoice {number}', { number: entry.invoiceNo }),
    );
    return { label: entry.beneficiary ?? category, details: [facts, entry.note] };
  }

  const changes = entries.map(changeOf);
  const closing = toHundredths(summary.period.balances.closing);
  let balance = closing - sumOf(changes);
  yield <Row dated={{}} label={t('Brought forward')} figures={[undefined, undefined, balance]} />;
  for (const entry of entries) {
    balance += changeOf(entry);
    yield (
      <Row
        dated={{ day: dayText(entry.date), number: entry.position }}
        {...wordsFor(entry)}
        figures={[...inTwoColumns(changeOf(entry)), balance]}
      />
    );
  }
  yield (
    <Row
      isTotal
      dated={{}}
      label={t('{count, plural, one {# entry} other {# entries}}', { count: entries.length })}
      details={[entries.some(({ nature }) => nature !== 'ordinary') && t('With moves and starting balances')]}
      figures={[...columnSums(changes), closing]}
    />
  );
}
