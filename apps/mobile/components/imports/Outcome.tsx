import { alphabetical, listText, t, type Import } from '@fundbook/shared';
import { Banner, Card, Column, Fact, Icon, Inline, Money, Text } from '@/components/ui';
import { dayText, dotted, moneyText, rangeText } from '@/lib/i18n/format';
import { entriesText } from './wording';

const NAMES_SHOWN = 8;

function namesText(unsorted: string[]): string {
  const names = alphabetical(unsorted, (name) => name);
  const more = names.length - NAMES_SHOWN;
  return listText(more > 1 ? [...names.slice(0, NAMES_SHOWN), t('{more, number} more', { more })] : names);
}

function BalanceCheck({ outcome: { runningBalance, currency } }: { outcome: Import }) {
  if (!runningBalance) return null;
  const { agrees, breaksAt } = runningBalance;
  const [day, inFile] = [dayText(runningBalance.date), moneyText(runningBalance.inFile, currency)];
  if (agrees) {
    return (
      <Inline align="flex-start">
        <Icon name="check" tone="income" />
        <Text tone="income" style={{ flex: 1 }}>
          {t('It agrees with the file’s own balance: {inFile} on {day}.', { inFile, day })}
        </Text>
      </Inline>
    );
  }
  const inBooks = moneyText(runningBalance.inBooks, currency);
  const cause =
    breaksAt === null
      ? t('A starting balance may be missing, or an entry missing or counted twice.')
      : t('The file’s balance stops following its rows at line {line}.', { line: breaksAt });
  return (
    <Banner
      tone="warning"
      message={t('On {day} the file’s balance is {inFile}, and yours would be {inBooks}. {cause}', {
        day,
        inFile,
        inBooks,
        cause,
      })}
    />
  );
}

/** What an import does to the books. */
export function Outcome({ outcome }: { outcome: Import }) {
  const { adding, makes, currency, balanceAfter } = outcome;
  const { count, from, to } = adding;
  const flows = [
    { label: t('Income'), value: adding.income },
    { label: t('Expense'), value: `-${adding.expense}` },
  ];
  return (
    <Card>
      <Column gap="hair">
        <Text variant="section">{t('Balance after the import')}</Text>
        <Money testID="balance-after" variant="hero" value={balanceAfter} currency={currency} />
        <Text variant="meta">{dotted(entriesText(count), from && to && rangeText({ from, to }))}</Text>
      </Column>
      <Inline>
        {flows.map(({ label, value }) => (
          <Column key={label} gap="hair" grow>
            <Text variant="meta">{label}</Text>
            <Money signed value={value} currency={currency} />
          </Column>
        ))}
      </Inline>
      <Fact label={t('New categories')} value={namesText(makes.categories)} />
      <Fact label={t('New people')} value={namesText(makes.people)} />
      <Fact label={t('New places')} value={namesText(makes.places)} />
      {outcome.status === 'preview' && <BalanceCheck outcome={outcome} />}
    </Card>
  );
}
