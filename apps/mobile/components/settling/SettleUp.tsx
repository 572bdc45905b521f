import {
  LIMITS,
  isSettled,
  magnitude,
  may,
  netOwed,
  personFinder,
  proposePayments,
  t,
  type Position,
  type Settlement,
  type SettlementPayment,
} from '@fundbook/shared';
import { useMemo, useState } from 'react';
import { openPerson } from '@/components/dues/links';
import { debtTone } from '@/components/dues/OwnDebt';
import { SomeAtATime } from '@/components/dues/PersonSearch';
import { Initial } from '@/components/members/Initial';
import { SyncStrip } from '@/components/sync/SyncStrip';
import {
  Button,
  Card,
  Column,
  Empty,
  Money,
  OfflineNote,
  Row,
  Screen,
  SectionLabel,
  Text,
  Tile,
  figuresAtEnd,
} from '@/components/ui';
import { useAccount } from '@/context/account';
import { useNameOf, usePeople } from '@/hooks/data/people';
import { useOwnDebt, usePositions } from '@/hooks/data/positions';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { RecordSheet } from './RecordSheet';
import { paymentText, positionText } from './wording';

function PositionRow({
  fund,
  position,
  title,
}: {
  fund: ShownFund;
  position: Position & { name: string };
  title: string;
}) {
  const debt = netOwed(position);
  return (
    <Row
      title={title}
      detail={positionText(position, fund.currency)}
      start={<Initial name={position.name} />}
      end={
        <Column gap="hair" style={figuresAtEnd}>
          <Money atEnd value={magnitude(debt)} currency={fund.currency} tone={debtTone(debt)} />
          {debt !== 0n && <Text variant="meta">{debt > 0n ? t('to pay') : t('to receive')}</Text>}
        </Column>
      }
      onPress={() => openPerson(fund.id, position.personId)}
    />
  );
}

/** Who pays whom. It is worked out on the device, so it shows offline; only the server can record a payment just once. */
export function SettleUp({ fund }: { fund: ShownFund }) {
  const { currency, revision } = fund;
  const [people, nameOf, positionOf, debt] = [
    usePeople(fund.id),
    useNameOf(fund.id),
    usePositions(fund.id),
    useOwnDebt(fund.id),
  ];
  const ownId = personFinder(people)(useAccount().user.id)?.id;
  const [recording, setRecording] = useState<Settlement>();

  const { unsettled, payments } = useMemo(() => {
    const positions = people.flatMap(({ id, name }) => (positionOf ? { ...positionOf(id), name } : []));
    const isOwn = ({ fromId, toId }: SettlementPayment) => Number(fromId === ownId || toId === ownId);
    return {
      unsettled: positions.filter((position) => !isSettled(position)),
      payments: proposePayments(positions).sort((a, b) => isOwn(b) - isOwn(a)),
    };
  }, [people, positionOf, ownId]);

  const textOf = (payment: SettlementPayment) => paymentText(payment, ownId, nameOf);
  const mayRecord = may('addEntry', fund);
  /** The server knows nothing of unsent changes, which these figures count. */
  const recordButton = (chosen: SettlementPayment[]) => ({
    needsServer: true,
    disabled: fund.waiting.count > 0,
    onPress: () => setRecording({ payments: chosen, revision }),
  });
  const together = payments.slice(0, LIMITS.entriesTogether);
  const footer = mayRecord && unsettled.length > 0 && payments.length !== 1 && (
    <Button
      label={t('{count, plural, =0 {Record as settled} one {Record # payment} other {Record # payments}}', {
        count: together.length,
      })}
      {...recordButton(together)}
    />
  );

  return (
    <Screen title={t('Settle up')} parent={`/fund/${fund.id}`} strip={<SyncStrip />} footer={footer}>
      {unsettled.length === 0 ? (
        <Empty icon="check-circle" message={t('Everyone is settled up.')} />
      ) : (
        <>
          <Tile hero label={debt < 0n ? t('You are owed') : t('You owe')}>
            <Money variant="hero" value={magnitude(debt)} currency={currency} tone={debtTone(debt)} />
            <Text variant="meta">{t('In {fund}', { fund: fund.name })}</Text>
          </Tile>
          <SectionLabel>{t('Who pays whom')}</SectionLabel>
          {mayRecord && <OfflineNote message={t('Recording a payment needs a connection.')} />}
          {payments.length === 0 ? (
            <Empty message={t('What everyone paid cancels out, so nobody has to pay.')} />
          ) : (
            <Card flush role="group" aria-label={t('Who pays whom')}>
              <SomeAtATime items={payments}>
                {(payment) => (
                  <Row
                    key={`${payment.fromId} ${payment.toId}`}
                    title={textOf(payment)}
                    detail={<Money variant="figure" value={payment.amount} currency={currency} />}
                    end={
                      mayRecord && (
                        <Button
                          kind="secondary"
                          label={t('Record')}
                          aria-label={t('Record: {payment}', { payment: textOf(payment) })}
                          {...recordButton([payment])}
                        />
                      )
                    }
                  />
                )}
              </SomeAtATime>
            </Card>
          )}
          <SectionLabel>{t('Where everyone stands')}</SectionLabel>
          <Card flush role="group" aria-label={t('Where everyone stands')}>
            <SomeAtATime items={unsettled}>
              {(position) => (
                <PositionRow
                  key={position.personId}
                  {...{ fund, position }}
                  title={nameOf(position.personId)}
                />
              )}
            </SomeAtATime>
          </Card>
        </>
      )}
      {recording && (
        <RecordSheet {...{ fund, textOf }} proposal={recording} onClose={() => setRecording(undefined)} />
      )}
    </Screen>
  );
}
