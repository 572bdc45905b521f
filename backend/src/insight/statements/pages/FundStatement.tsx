import { dayText, sumOf, t, toHundredths, type Day, type Hundredths, type Place } from '@fundbook/shared';
import type { FundSummary } from '../fund-figures';
import { EntryList, pocketText, type Ledger } from './EntryList';
import { Signatures } from './Page';
import { Summary } from './Summary';
import { FigureTable, Row, columnSums, inTwoColumns } from './Table';

type Names = Map<string, string>;

function Places({ places, people }: { places: Place[]; people: Names }) {
  const held = places.map((place) => ({ ...place, amount: toHundredths(place.balance) }));
  return (
    <FigureTable title={t('Where the money is')} figures={[t('Closing balance')]}>
      {held
        .filter(({ retired, amount }) => !retired || amount)
        .map(({ id, name, isPocket, reconciledThrough: day, amount }) => (
          <Row
            label={isPocket ? pocketText(people.get(id) ?? name) : name}
            details={[
              day && t('Reconciled through {day}', { day: dayText(day) }),
              isPocket && amount < 0n && t('The fund owes this'),
            ]}
            figures={[amount]}
          />
        ))}
      <Row isTotal label={t('Total')} figures={[sumOf(held.map(({ amount }) => amount))]} />
    </FigureTable>
  );
}

interface Owed {
  day: Day;
  accounts: { id: string; arrears: Hundredths; owingSince: Day | null }[];
}

/** Credit has a column of its own, so that the arrears add up to what is owed. */
function Arrears({ day, accounts, people }: Owed & { people: Names }) {
  const unsettled = accounts.filter(({ arrears }) => arrears);
  return (
    <FigureTable title={t('Arrears on {day}', { day: dayText(day) })} figures={[t('Arrears'), t('Credit')]}>
      {unsettled.map(({ id, arrears, owingSince }) => (
        <Row
          label={people.get(id) ?? ''}
          details={[owingSince && t('Owing since {day}', { day: dayText(owingSince) })]}
          figures={inTwoColumns(arrears)}
        />
      ))}
      <Row isTotal label={t('Total')} figures={columnSums(unsettled.map(({ arrears }) => arrears))} />
    </FigureTable>
  );
}

interface FundStatementProps {
  summary: FundSummary;
  people: Names;
  places: Place[];
  arrears: Owed | undefined;
  ledger: Ledger | undefined;
}

/** Arrears and entries start a new sheet, so that the first can be pinned up without them. */
export function FundStatement({ summary, people, places, arrears, ledger }: FundStatementProps) {
  return (
    <Summary summary={summary}>
      <Places {...{ places, people }} />
      <Signatures of={[t('Treasurer'), t('Examined by')]} />
      {(arrears || ledger) && (
        <div class="appendix">
          {arrears && <Arrears {...arrears} people={people} />}
          {ledger && <EntryList {...ledger} {...{ summary, people, places }} />}
        </div>
      )}
    </Summary>
  );
}
