import { dayText, sumOf, t, toHundredths, type Day, type Hundredths, type Place } from '@fundbook/shared';
import type { FundSummary } from '../fund-figures';
import { pocketText } from './entry-rows';
import { Signatures } from './Page';
import { Summary } from './Summary';
import { DatedTable, FigureTable, Row, columnSums, inTwoColumns, type RenderedRows } from './Table';

type Names = Map<string, string>;

/** `periods` has the places as each period left them. A pocket may be in only one of them. */
function Places({ periods, people }: { periods: Place[][]; people: Names }) {
  const balances = periods.map(
    (places) => new Map(places.map(({ id, balance }) => [id, toHundredths(balance)])),
  );
  const all = new Map(periods.flat().map((place) => [place.id, place]));
  const titles = [t('This period'), t('Period before')].slice(0, periods.length);
  return (
    <FigureTable title={t('Closing balance by place')} figures={titles}>
      {[...all.values()].map(({ id, name, retired, isPocket, reconciledThrough: day }) => {
        const figures = balances.map((held) => held.get(id) ?? 0n);
        const details = [
          day && t('Reconciled through {day}', { day: dayText(day) }),
          isPocket && (figures[0] ?? 0n) < 0n && t('The fund owes this'),
        ];
        const label = isPocket ? pocketText(people.get(id) ?? name) : name;
        return (!retired || figures.some(Boolean)) && <Row {...{ label, details, figures }} />;
      })}
      <Row isTotal label={t('Total')} figures={balances.map((held) => sumOf([...held.values()]))} />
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
  placesBefore: Place[] | undefined;
  arrears: Owed | undefined;
  ledger: RenderedRows | undefined;
}

/** Arrears and entries start a new sheet, so that the first can be pinned up without them. */
export function FundStatement({
  summary,
  people,
  places,
  placesBefore,
  arrears,
  ledger,
}: FundStatementProps) {
  return (
    <Summary summary={summary}>
      <Places periods={placesBefore ? [places, placesBefore] : [places]} people={people} />
      <Signatures of={[t('Treasurer'), t('Examined by')]} />
      {(arrears || ledger) && (
        <div class="appendix">
          {arrears && <Arrears {...arrears} people={people} />}
          {ledger && (
            <DatedTable
              title={t('Entries')}
              figures={[t('In|money received'), t('Out|money spent'), t('Balance')]}
              rendered={ledger}
            />
          )}
        </div>
      )}
    </Summary>
  );
}
