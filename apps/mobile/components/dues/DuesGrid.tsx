import { LIMITS, may, t, type Hundredths } from '@fundbook/shared';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, Column, Empty, IconButton, Inline, ListCell, Text, usePullToRefresh } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useChargeSources } from '@/hooks/data/dues';
import { useFeedState } from '@/hooks/data/fund-view';
import { themedStyles } from '@/hooks/screen/theme';
import { useToday } from '@/hooks/screen/today';
import { moneyText } from '@/lib/i18n/format';
import { useTextScale } from '@/lib/platform/text-size';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { hasCharges } from '@/lib/sync/dues-view';
import { useGridLayout } from './grid-layout';
import { usePayers, usePeriods } from './grid-state';
import { GridMenu, type GridOrder } from './GridMenu';
import { GridHeading, GridRow, type GridFrame } from './GridRow';
import { GridSummary } from './GridSummary';
import { openNewCharge, openNewPlan, openPerson } from './links';
import { PaymentSheet } from './PaymentSheet';
import { toggled, usePersonSearch } from './PersonSearch';
import { Legend } from './StateMark';

/** On a lower window the summary scrolls away, to leave room for the rows. */
const FIXED_TOP_FROM = 640;

function Grid({ fund }: { fund: ShownFund }) {
  const styles = useStyles();
  const today = useToday();
  const [order, setOrder] = useState<GridOrder>('arrears');
  const [ticked, setTicked] = useState<Set<string>>();
  const [paying, setPaying] = useState<{ ids: Set<string>; amount?: Hundredths | undefined }>();
  const search = usePersonSearch();
  const pull = usePullToRefresh(useFeedState().refetch);
  const { height } = useWindowDimensions();
  const fontScale = useTextScale();

  const payers = usePayers(fund.id, order);
  const isTicking = ticked !== undefined;
  const { columns, cellWidth, owedWidth } = useGridLayout(
    Math.max(0, ...payers.map(({ person }) => person.name.length)),
    moneyText(payers.reduce((most, { account }) => (account.arrears > most ? account.arrears : most), 0n))
      .length,
    isTicking,
  );
  const { periods, hasEarlier, step } = usePeriods(useChargeSources(fund.id), today, columns);
  const mayRecord = may('addEntry', fund);
  const frame = useMemo((): GridFrame => {
    function onChoose(personId: string, amount?: Hundredths) {
      if (!mayRecord) openPerson(fund.id, personId);
      else if (isTicking) setTicked((ids) => toggled(ids, personId));
      else setPaying({ ids: new Set([personId]), amount });
    }
    return { fundId: fund.id, today, periods, cellWidth, owedWidth, onChoose };
  }, [fund.id, today, periods, cellWidth, owedWidth, isTicking, mayRecord]);

  const firstShown = periods[0]?.eve ?? today;
  const rows = payers.filter(({ person, account: { arrears, charges } }) => {
    const isLongGone =
      person.retired &&
      arrears === 0n &&
      charges.chargedThrough(firstShown) === charges.chargedThrough(LIMITS.lastDay);
    return !isLongGone && search.matches(person);
  });
  const owing = rows.flatMap(({ person, account }) => (account.arrears > 0n ? person.id : []));
  const chosen = periods.find(({ isChosen }) => isChosen);

  const top = (
    <>
      <Column gap="tiles" style={styles.top}>
        {chosen && <GridSummary {...{ payers, today }} period={chosen} currency={fund.currency} />}
        <Inline gap="hair" style={styles.tools}>
          <Column grow>{search.box}</Column>
          <IconButton
            label={t('Earlier period')}
            icon="angle-left"
            disabled={!hasEarlier}
            onPress={() => step(-1)}
          />
          <IconButton label={t('Later period')} icon="angle-right" onPress={() => step(1)} />
          <GridMenu {...{ fund, order }} onOrder={setOrder} />
        </Inline>
      </Column>
      <GridHeading frame={frame}>
        {mayRecord && !isTicking && (
          <Button kind="link" label={t('Select')} onPress={() => setTicked(new Set())} />
        )}
        {isTicking && (
          <Button
            kind="link"
            label={t('All owing')}
            onPress={() => setTicked(new Set([...ticked, ...owing]))}
          />
        )}
      </GridHeading>
    </>
  );
  const isTopFixed = height / fontScale >= FIXED_TOP_FROM;

  return (
    <>
      {isTopFixed && top}
      <FlashList
        {...pull}
        testID="dues-grid"
        data={rows}
        keyboardShouldPersistTaps="handled"
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={({ person }) => person.id}
        renderItem={({ item }) => <GridRow {...item} frame={frame} isTicked={ticked?.has(item.person.id)} />}
        ListHeaderComponent={isTopFixed ? null : top}
        ListEmptyComponent={
          <Text tone="muted" centred style={{ padding: SPACE.wide }}>
            {payers.length > 0 ? t('Nothing matches. Try other words.') : t('Nobody has a rate yet.')}
          </Text>
        }
        ListFooterComponent={rows.length > 0 ? Legend : null}
      />
      {isTicking && (
        <Inline wrap style={styles.footer}>
          <Button kind="secondary" label={t('Cancel')} onPress={() => setTicked(undefined)} />
          <Button
            label={t(
              '{count, plural, =0 {Record payments} one {Record # payment} other {Record # payments}}',
              { count: ticked.size },
            )}
            disabled={ticked.size === 0}
            onPress={() => setPaying({ ids: ticked })}
            style={styles.record}
          />
        </Inline>
      )}
      {paying && mayRecord && (
        <PaymentSheet
          fund={fund}
          payers={payers.filter(({ person }) => paying.ids.has(person.id))}
          amount={paying.amount}
          linksToPerson
          onSaved={() => setTicked(undefined)}
          onClose={() => setPaying(undefined)}
        />
      )}
    </>
  );
}

/** People against periods, for a `list` Screen. */
export function DuesGrid({ fund }: { fund: ShownFund }) {
  if (hasCharges(useChargeSources(fund.id))) return <Grid fund={fund} />;
  const maySetUp = may('changeDues', fund);
  return (
    <Column style={{ padding: SPACE.gutter }}>
      <Empty
        icon="calendar-check-o"
        message={
          maySetUp
            ? t('Set up dues to see who has paid and who owes.')
            : t('This fund has no dues. Its owner can set them up.')
        }
      >
        {maySetUp && <Button label={t('Set up dues')} onPress={() => openNewPlan(fund.id)} />}
        {maySetUp && (
          <Button
            kind="link"
            label={t('Add a one-off charge')}
            onPress={() => openNewCharge(fund.id, 'levy')}
          />
        )}
      </Empty>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.tiles, backgroundColor: colors.card },
  tools: { marginEnd: -SPACE.cards },
  footer: {
    justifyContent: 'flex-end',
    rowGap: SPACE.tiles,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tiles,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
  },
  record: { flexGrow: 1, flexShrink: 1, maxWidth: 360 },
}));
