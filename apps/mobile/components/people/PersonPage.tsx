import {
  SUMMED_SHARES,
  may,
  netOwed,
  personFinder,
  t,
  toHundredths,
  type AccountLine,
  type Entry,
} from '@fundbook/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Payer } from '@/components/dues/GridRow';
import { openSettleUp } from '@/components/dues/links';
import { PaymentSheet } from '@/components/dues/PaymentSheet';
import { Found } from '@/components/dues/routes';
import { chargeLabel, chargeTimeText } from '@/components/dues/wording';
import { openEntries, openEntry } from '@/components/ledger/links';
import {
  Banner,
  Button,
  Column,
  Empty,
  IconButton,
  Inline,
  Money,
  PagedList,
  Row,
  Screen,
  SectionLabel,
  Text,
  figuresAtEnd,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAccountLines, useChargeSources, useDuesAccounts, useDuesCategories } from '@/hooks/data/dues';
import { usePeople } from '@/hooks/data/people';
import { usePlaces } from '@/hooks/data/places';
import { useNettedPockets } from '@/hooks/data/positions';
import { dayText, dotted, moneyText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { hasCharges } from '@/lib/sync/dues-view';
import { PersonMenu } from './PersonMenu';
import { ReminderSheet } from './ReminderSheet';
import { PocketNote } from './PocketNote';
import { Standing } from './Standing';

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
  const pocket = useNettedPockets(fund)(person.id);
  const maySettle = fund.splitsExpenses && may('addEntry', fund);
  const hasDues = hasCharges(useChargeSources(fund.id));
  const isAnyoneOutOfPocket = usePlaces(fund.id).some(
    ({ isPocket, balance }) => isPocket && toHundredths(balance) < 0n,
  );
  // A payment into the fund would then repay nobody.
  const paysOthers = fund.splitsExpenses && !hasDues && isAnyoneOutOfPocket;
  const mayRecord = useDuesCategories(fund.id).length > 0 && may('addEntry', fund) && !paysOthers;

  const header = (
    <>
      <Standing {...{ person, account, pocket, currency }} />
      {!fund.splitsExpenses && <PocketNote fund={fund} personId={person.id} />}
      {(mayRecord || maySettle) && (
        <Inline wrap style={{ rowGap: SPACE.tiles }}>
          {mayRecord && (
            <Button label={t('Record payment')} onPress={() => setSheet('payment')} style={{ flexGrow: 1 }} />
          )}
          {maySettle && (
            <Button
              kind={mayRecord ? 'secondary' : 'primary'}
              icon="handshake-o"
              label={t('Settle up')}
              onPress={() => openSettleUp(fund.id)}
              style={{ flexGrow: 1 }}
            />
          )}
          {netOwed({ ...account, pocket }) > 0n && (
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
