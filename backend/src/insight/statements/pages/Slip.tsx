import { dayText, displayMoney, dotted, lineShares, shownName, t, toHundredths } from '@fundbook/shared';
import type { SlipFacts, SlipVersion } from '../slip-facts';
import { Page, Signatures } from './Page';
import { FigureTable, Row, entryNumberText } from './Table';

export function Slip({
  fund: { name, currency },
  today,
  number,
  authorName,
  payment,
  isPayerKnown,
  voidedBy,
  original,
}: SlipFacts) {
  const amount = toHundredths(payment.amount);
  const brief = (version: SlipVersion) =>
    dotted(
      displayMoney(toHundredths(version.amount), { currency }),
      dayText(version.date),
      shownName(version.memberName),
    );
  const facts = [
    [t('Received from'), dotted(isPayerKnown && shownName(payment.memberName), payment.beneficiary)],
    [t('Date'), dayText(payment.date)],
    [t('Category'), payment.categoryName],
    [t('Invoice number'), payment.invoiceNo],
    [t('Note'), payment.note],
    [t('Recorded by'), shownName(authorName)],
  ];
  const ofLines = lineShares(payment.lineItems);
  return (
    <Page
      kind={t('Payment slip')}
      heading={name}
      about={t('No. {number}', { number: entryNumberText(number) })}
      headline={{ label: t('Amount received'), amount, currency, today }}
      isVoid={Boolean(voidedBy)}
    >
      {voidedBy && (
        <p class="warning">
          <strong>
            {voidedBy === 'deletion'
              ? t('This slip is void: its entry was deleted.')
              : t('This slip is void: its entry was changed, and is no longer income.')}
          </strong>
        </p>
      )}
      {original && !voidedBy && (
        <p class="warning">
          <strong>
            {t('This entry was changed after it was recorded. This slip replaces any earlier one.')}
          </strong>{' '}
          {brief(original) !== brief(payment) && t('It was first: {facts}', { facts: brief(original) })}
        </p>
      )}
      <dl>
        {facts.map(
          ([label, value]) =>
            value && (
              <div>
                <dt>{label}</dt>{' '}
                <dd>
                  <bdi>{value}</bdi>
                </dd>
              </div>
            ),
        )}
      </dl>
      {ofLines.length > 0 && (
        <FigureTable title={t('Line items')} figures={[t('Amount')]}>
          {payment.lineItems.map(({ product }, index) => (
            <Row label={product} figures={[ofLines[index]]} />
          ))}
          <Row isTotal label={t('Total')} figures={[amount]} />
        </FigureTable>
      )}
      {!voidedBy && <Signatures of={[t('Received by')]} />}
    </Page>
  );
}
