import { SUMMED_SHARES, may, personFinder, t, type AccountLine, type Entry } from '@fundbook/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Payer } from '@/components/dues/GridRow';
import { PaymentSheet } from '@/components/dues/PaymentSheet';
import { Found } from '@/components/dues/routes';
import { chargeLabel, chargeTimeText, sinceText } from '@/components/dues/wording';
import { openEntries, openEntry } from '@/components/ledger/links';
import {
  Badge,
  Banner,
  Button,
  Column,
  Empty,
  Figure,
  IconButton,
  Inline,
  Money,
  PagedList,
  Row,
  Screen,
  SectionLabel,
  Text,
  Tile,
  figuresAtEnd,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAccountLines, useDuesAccounts, useDuesCategories } from '@/hooks/data/dues';
import { usePeople } from '@/hooks/data/people';
import { dayText, dotted, moneyText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { PersonMenu } from './PersonMenu';
import { ReminderSheet } from './ReminderSheet';
import { PocketNote } from './PocketNote';

function Standing({ person, account, currency }: Payer & { currency: string }) {
  const { arrears, owingSince, charged, paid } = account;
  return (
    <Tile hero label={arrears < 0n ? t('In credit') : t('Owes')}>
      <Money
        variant="hero"
        value={arrears < 0n ? -arrears : arrears}
        currency={currency}
        tone={arrears > 0n ? 'expense' : 'text'}
      />
      <Inline wrap>
        {owingSince && (
          <Text tone="secondary">{t('Since {day}', { day: sinceText(account.charges, owingSince) })}</Text>
        )}
        {person.retired && <Badge tone="warning" label={t('Retired|a person')} />}
      </Inline>
      <Inline spread style={{ marginTop: SPACE.tiles }}>
        <Figure label={t('Charged')} value={charged} currency={currency} />
        <Figure atEnd label={t('Paid')} value={paid} currency={currency} />
      </Inline>
    </Tile>
  );
}

function LineRow({ fund, line }: { fund: ShownFund; line: AccountLine<Entry & { isWaiting?: boolean }> }) {
  const { currency } = fund;
  const owed = moneyText(line.owed < 0n ? -line.owed : line.owed, currency);
  const end = (
    <Column gap="hair" style={figuresAtEnd}>
      <Money atEnd value={line.change} currency={currency} tone={'payment' in line ? 'income' : 'text'} />
      <Text variant="meta">
        {line.owed < 0n ? t('{amount} in credit', { amount: owed }) : t('Owes {amount}', { amount: owed })}
      </Text>
    </Column>
  );
  if ('payment' in line) {
    const { payment } = line;
    const detail = dotted(
      dayText(line.date),
      payment.note?.split('\n')[0],
      payment.isWaiting && t('Waiting to sync'),
    );
    return <Row title={t('Payment')} {...{ detail, end }} onPress={() => openEntry(payment)} />;
  }
  const { charge } = line;
  const opens =
    !charge.every && (charge.isShare ? charge.sourceId !== SUMMED_SHARES : may('changeDues', fund));
  const open = () =>
    router.push(`/fund/${fund.id}/${charge.isShare ? 'entry' : 'charge'}/${charge.sourceId}`);
  return (
    <Row
      title={chargeLabel(charge)}
      detail={chargeTimeText(charge)}
      end={end}
      onPress={opens ? open : undefined}
    />
  );
}

function PersonPage({ fund, person, account }: Payer & { fund: ShownFund }) {
  const { currency } = fund;
  const lines = useAccountLines(fund.id, person.id, account);
  const [sheet, setSheet] = useState<'payment' | 'reminder'>();
  const onClose = () => setSheet(undefined);
  const mayRecord = useDuesCategories(fund.id).length > 0 && may('addEntry', fund);

  const header = (
    <>
      <Standing {...{ person, account, currency }} />
      <PocketNote fund={fund} personId={person.id} />
      {mayRecord && (
        <Inline wrap style={{ rowGap: SPACE.tiles }}>
          <Button label={t('Record payment')} onPress={() => setSheet('payment')} style={{ flexGrow: 1 }} />
          {account.arrears > 0n && (
            <Button
              kind="secondary"
              icon="bell-o"
              label={t('Remind')}
              onPress={() => setSheet('reminder')}
              style={{ flexGrow: 1 }}
            />
          )}
        </Inline>
      )}
      {lines.coming.slice(-3).map(({ id, paid, date }) => (
        <Banner
          key={id}
          icon="clock-o"
          message={t('A payment of {amount} is dated {day}, and counts from then.', {
            amount: moneyText(paid, currency),
            day: dayText(date),
          })}
        />
      ))}
      <SectionLabel
        end={
          <Button
            kind="link"
            label={t('All their entries')}
            onPress={() => openEntries(fund.id, { memberId: person.id })}
          />
        }
      >
        {t('Charges and payments')}
      </SectionLabel>
    </>
  );
  return (
    <Screen
      list
      title={person.name}
      parent={`/fund/${fund.id}/members`}
      actions={
        <>
          <IconButton
            icon="print"
            label={t('Statement')}
            onPress={() => router.push(`/fund/${fund.id}/statement?memberId=${person.id}`)}
          />
          {may('changePerson', fund) && <PersonMenu {...{ fund, person, account }} />}
        </>
      }
    >
      <PagedList
        read={lines}
        header={header}
        empty={!lines.hasNextPage && <Empty message={t('Nothing has been charged or paid yet.')} />}
        keyExtractor={(line) =>
          'payment' in line ? line.payment.id : `${line.charge.sourceId} ${line.date}`
        }
        renderItem={({ item }) => <LineRow fund={fund} line={item} />}
      />
      {sheet === 'payment' && mayRecord && (
        <PaymentSheet {...{ fund, onClose }} payers={[{ person, account }]} />
      )}
      {sheet === 'reminder' && <ReminderSheet {...{ fund, person, account, onClose }} />}
    </Screen>
  );
}

export function PersonRoute({ fund }: { fund: ShownFund }) {
  const { personId } = useLocalSearchParams<{ personId: string }>();
  const thing = personFinder(usePeople(fund.id))(personId);
  const accountOf = useDuesAccounts(fund.id);
  return (
    <Found {...{ fund, thing }} missing={t('This person was not found.')}>
      {(person) =>
        accountOf && <PersonPage key={person.id} {...{ fund, person }} account={accountOf(person.id)} />
      }
    </Found>
  );
}
