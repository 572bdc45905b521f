import {
  dayText,
  displayMoney,
  dotted,
  magnitude,
  rangeText,
  shownName,
  sumOf,
  t,
  type AccountLine,
} from '@fundbook/shared';
import type { Payment, PersonFigures } from '../person-figures';
import { Page } from './Page';
import { DatedTable, Row } from './Table';

function Line({ line }: { line: AccountLine<Payment> }) {
  const day = dayText(line.date);
  if ('payment' in line) {
    const { number, paid } = line.payment;
    return <Row dated={{ day, number }} label={t('Payment')} figures={[undefined, paid, line.owed]} />;
  }
  const { isShare, label, amount } = line.charge;
  const words = isShare ? { label: t('Share of an expense'), details: [label] } : { label };
  return <Row dated={{ day }} {...words} figures={[amount, undefined, line.owed]} />;
}

function Account({ lines, broughtForward, arrears }: PersonFigures) {
  const charged = sumOf(lines.map((line) => ('charge' in line ? line.change : 0n)));
  const paid = sumOf(lines.map((line) => ('payment' in line ? line.payment.paid : 0n)));
  return (
    <DatedTable
      title={t('Charges and payments')}
      figures={[t('Charged'), t('Paid'), t('Owed|a running figure')]}
    >
      {broughtForward !== 0n && (
        <Row dated={{}} label={t('Brought forward')} figures={[undefined, undefined, broughtForward]} />
      )}
      {lines.map((line) => (
        <Line line={line} />
      ))}
      <Row isTotal dated={{}} label={t('Total')} figures={[charged, paid, arrears]} />
    </DatedTable>
  );
}

export function PersonStatement(figures: PersonFigures) {
  const { fund, today, range, lines, arrears, owingSince, otherPayments, pocket, isCut } = figures;
  const { currency } = fund;
  const name = shownName(figures.name);
  const given = sumOf(otherPayments.map(({ paid }) => paid));
  // Someone who only gives has no use for a table of what they owe.
  const onlyGives = given > 0n && lines.length === 0 && arrears === 0n;
  const headline = onlyGives
    ? { label: t('Paid'), amount: given }
    : { label: arrears < 0n ? t('In credit') : t('Amount due'), amount: magnitude(arrears) };
  const amount = displayMoney(magnitude(pocket), { currency });
  return (
    <Page
      kind={t('Statement|the title of a printed page')}
      heading={name}
      about={dotted(fund.name, rangeText(range))}
      headline={{ ...headline, currency, today }}
    >
      {owingSince && <p class="note">{t('Owing since {day}', { day: dayText(owingSince) })}</p>}
      {pocket < 0n && (
        <p class="note">{t('Apart from this, the fund owes {name} {amount}.', { name, amount })}</p>
      )}
      {pocket > 0n && (
        <p class="note">
          {t('Apart from this, {name} holds {amount} of the fund’s money.', { name, amount })}
        </p>
      )}
      {isCut && <p class="note muted">{t('Only the latest lines are listed.')}</p>}
      {!onlyGives && <Account {...figures} />}
      {given > 0n && (
        <DatedTable title={onlyGives ? t('Payments') : t('Other payments')} figures={[t('Paid')]}>
          {otherPayments.map(({ date, number, category, paid }) => (
            <Row dated={{ day: dayText(date), number }} label={category ?? t('Payment')} figures={[paid]} />
          ))}
          <Row isTotal dated={{}} label={t('Total')} figures={[given]} />
        </DatedTable>
      )}
    </Page>
  );
}
