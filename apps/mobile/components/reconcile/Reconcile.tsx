import {
  LIMITS,
  dayField,
  magnitude,
  reconciliationRoutes,
  signedHundredths,
  sumOf,
  t,
  toHundredths,
  type FundPlace,
  type Hundredths,
} from '@fundbook/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { routeText } from '@/components/entry-facts/wording';
import { SyncStrip } from '@/components/sync/SyncStrip';
import {
  Button,
  Empty,
  Failure,
  OfflineNote,
  PagedList,
  ReadFailure,
  Screen,
  SectionLabel,
  Inline,
  Text,
  typedBalanceField,
} from '@/components/ui';
import { ask } from '@/context/questions';
import { toast } from '@/context/toasts';
import { useFundChange } from '@/hooks/data/funds';
import { useNameOf } from '@/hooks/data/people';
import { useFundParts, useOpening, usePlaceOf } from '@/hooks/data/places';
import { useReconciliations, useUnreconciled } from '@/hooks/data/reconciling';
import { useSubmit } from '@/hooks/screen/actions';
import { goBack } from '@/hooks/screen/navigation';
import { useToday } from '@/hooks/screen/today';
import { dayText, moneyText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { DifferenceBar } from './DifferenceBar';
import { useStatementForm } from './statement-form';
import { StatementCard } from './StatementCard';
import { TickRow } from './TickRow';

function askToAdjust(difference: Hundredths, currency: string) {
  const amount = moneyText(magnitude(difference), currency);
  return ask({
    title: t('Record the difference?'),
    message:
      difference > 0n
        ? t(
            'The statement has {amount} more than the ticked entries. It will be recorded as income, marked as an adjustment.',
            { amount },
          )
        : t(
            'The statement has {amount} less than the ticked entries. It will be recorded as an expense, marked as an adjustment.',
            { amount },
          ),
    action: t('Record it and finish'),
    cancel: t('Keep looking'),
  });
}

function ReconcilePlace({ fund, place }: { fund: ShownFund; place: FundPlace }) {
  const { id, currency } = fund;
  const today = useToday();
  const changeFund = useFundChange();
  const opening = useOpening(id, place.id);
  const placeOf = usePlaceOf(id);
  const nameOf = useNameOf(id);
  const { form, forget } = useStatementForm(fund, place.id, {
    date: today,
    tickedIds: opening ? [opening.id] : [],
  });
  const [date, typedBalance, tickedIds] = useWatch({
    control: form.control,
    name: ['date', 'balance', 'tickedIds'],
  });
  const history = useReconciliations(id, place.id);
  const entries = useUnreconciled(id, place.id, dayField.safeParse(date).data ?? today);

  const last = place.reconciledThrough ? history.data?.[0] : undefined;
  const lacksLast = place.reconciledThrough !== (last?.date ?? null);
  const listed = entries.data ?? [];
  const ticks = new Set(tickedIds);
  const ticked = listed.filter((entry) => ticks.has(entry.id));
  const tickedBalance = toHundredths(last?.balance ?? '0') + sumOf(ticked.map(signedHundredths));
  const stated = typedBalanceField(currency).safeParse(typedBalance).data;
  const statement = stated === undefined ? null : toHundredths(stated);
  const isOff = statement !== null && statement !== tickedBalance;
  const isWaiting = ticked.some((entry) => entry.isWaiting);

  const tick = (ids: string[]) => form.setValue('tickedIds', ids);
  const toggle = (entryId: string) =>
    tick(ticks.has(entryId) ? tickedIds.filter((other) => other !== entryId) : [...tickedIds, entryId]);

  const { submit, isBusy, failure } = useSubmit(form, async ({ balance }) => {
    const difference = toHundredths(balance) - tickedBalance;
    if (difference !== 0n && !(await askToAdjust(difference, currency))) return;
    const body = {
      placeId: place.id,
      date,
      balance,
      entryIds: ticked.map((entry) => entry.id),
      adjust: difference !== 0n,
    };
    await changeFund(id, ({ call }) => call(reconciliationRoutes.add, { params: { id }, body }));
    forget();
    toast(t('{name} is reconciled through {day}', { name: place.name, day: dayText(date) }));
    goBack(`/fund/${id}/places`);
  });

  const areAllTicked = ticked.length === listed.length;
  const header = (
    <>
      <OfflineNote />
      {lacksLast && history.error && <ReadFailure read={history} />}
      <StatementCard {...{ fund, form, last }} />
      <SectionLabel
        end={
          <Inline gap="gutter">
            <Button
              kind="link"
              icon="plus"
              label={t('Add entry')}
              onPress={() =>
                router.push({ pathname: '/entry/new', params: { fund: id, placeId: place.id, date } })
              }
            />
            {listed.length > 0 && (
              <Button
                kind="link"
                label={areAllTicked ? t('Untick all') : t('Tick all')}
                onPress={() => tick(areAllTicked ? [] : listed.map((entry) => entry.id))}
              />
            )}
          </Inline>
        }
      >
        {t('{ticked, number} of {count, number} ticked', { ticked: ticked.length, count: listed.length })}
      </SectionLabel>
    </>
  );
  const footer = (
    <>
      <Failure message={failure} />
      {!lacksLast && <DifferenceBar {...{ currency, statement }} ticked={tickedBalance} />}
      {isWaiting && <Text variant="meta">{t('You can finish once the ticked entries have synced.')}</Text>}
      <Button
        kind={isOff ? 'secondary' : 'primary'}
        label={isOff ? t('Finish with an adjustment') : t('Finish')}
        disabled={lacksLast || isWaiting || !entries.data || entries.isTooMany}
        busy={isBusy}
        needsServer
        onPress={submit}
      />
    </>
  );
  const emptyMessage = entries.isTooMany
    ? t('Reconcile at most {most, number} entries at once. Start with an earlier statement.', {
        most: LIMITS.reconciledAtOnce,
      })
    : t('Nothing is left to tick up to this date.');

  return (
    <Screen
      list
      title={t('Reconcile {name}', { name: place.name })}
      parent={`/fund/${id}/places`}
      strip={<SyncStrip />}
      footer={footer}
    >
      <PagedList
        read={{ ...entries, hasNextPage: false, fetchNextPage: entries.refetch }}
        header={header}
        empty={<Empty icon={entries.isTooMany ? 'calendar-o' : 'check'} message={emptyMessage} />}
        extraData={tickedIds}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <TickRow
            entry={item}
            currency={currency}
            route={routeText(item, placeOf)}
            payer={item.memberId === item.authorId ? null : nameOf(item.memberId, item.memberName)}
            isTicked={ticks.has(item.id)}
            onToggle={() => toggle(item.id)}
          />
        )}
      />
    </Screen>
  );
}

export function Reconcile({ fund }: { fund: ShownFund }) {
  const { place: placeId = fund.id } = useLocalSearchParams<{ place?: string }>();
  const place = useFundParts(fund.id)?.places.find(({ id }) => id === placeId);
  if (place) return <ReconcilePlace key={place.id} {...{ fund, place }} />;
  return (
    <Screen title={t('Reconcile')} parent={`/fund/${fund.id}/places`}>
      <Empty icon="bank" message={t('This place was not found.')} />
    </Screen>
  );
}
