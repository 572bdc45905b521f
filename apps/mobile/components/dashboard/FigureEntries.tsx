import { NO_CATEGORY, caseless, netOf, t, type EntryFilter } from '@fundbook/shared';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { openEntries } from '@/components/ledger/links';
import { groupName } from '@/components/ledger/wording';
import { IconTile, Loaded, Money, Row, Sheet, Text } from '@/components/ui';
import { FUND_TYPE_LOOKS, KIND_LABELS } from '@/constants/labels';
import { useFundCategories } from '@/hooks/data/categories';
import { useFilteredTotals } from '@/hooks/data/entries';
import { dotted, rangeText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import type { FigureFilter } from './section';

interface FigureProps {
  figure: FigureFilter;
  onDone(): void;
}

/** The figure's filter in one fund. Its data is null where the fund has no category of that name. */
function useFilterIn(fundId: string, figure: FigureFilter) {
  const categories = useFundCategories(fundId);
  const data = useMemo((): EntryFilter | null | undefined => {
    const { categoryName, ...filter } = figure;
    if (categoryName === undefined) return filter;
    if (categoryName === null) return { ...filter, categoryId: NO_CATEGORY };
    const category = categories.data?.find(({ name }) => caseless(name) === caseless(categoryName));
    // Its refunds are in the figure too.
    const kind = category?.kind === 'expense' ? undefined : filter.kind;
    return category ? { ...filter, kind, categoryId: category.id } : categories.data && null;
  }, [figure, categories.data]);
  return { ...categories, data };
}

function ShareRow({ fund, filter, onDone }: { fund: ShownFund; filter: EntryFilter; onDone(): void }) {
  const totals = useFilteredTotals(fund.id, filter);
  return (
    <Row
      title={fund.name}
      detail={totals && t('{count, plural, one {# entry} other {# entries}}', { count: totals.count })}
      start={<IconTile icon={FUND_TYPE_LOOKS[fund.type].icon} />}
      end={totals && <Money atEnd signed value={netOf(totals)} currency={fund.currency} />}
      onPress={() => {
        onDone();
        openEntries(fund.id, filter);
      }}
    />
  );
}

function FundShare({ fund, figure, onDone }: FigureProps & { fund: ShownFund }) {
  return (
    <Loaded read={useFilterIn(fund.id, figure)} heights={[56]}>
      {(filter) => filter && <ShareRow {...{ fund, filter, onDone }} />}
    </Loaded>
  );
}

function SharesSheet({ funds, figure, onDone }: FigureProps & { funds: ShownFund[] }) {
  const { kind, categoryName } = figure;
  const about = dotted(
    kind && KIND_LABELS[kind],
    categoryName !== undefined && groupName('category', categoryName),
    rangeText(figure),
  );
  return (
    <Sheet flush title={t('Entries by fund')} top={<Text tone="secondary">{about}</Text>} onClose={onDone}>
      {funds.map((fund) => (
        <FundShare key={fund.id} {...{ fund, figure, onDone }} />
      ))}
    </Sheet>
  );
}

function OnlyFund({ fund, figure, onDone }: FigureProps & { fund: ShownFund }) {
  const { data: filter } = useFilterIn(fund.id, figure);
  const open = useEffectEvent((known: EntryFilter) => {
    onDone();
    openEntries(fund.id, known);
  });
  useEffect(() => {
    if (filter) open(filter);
  }, [filter]);
  return !filter && <SharesSheet funds={[fund]} {...{ figure, onDone }} />;
}

/** Opens the entries behind a Dashboard figure. Of several funds, it first shows the share of each. */
export function FigureEntries({ funds, ...props }: FigureProps & { funds: ShownFund[] }) {
  const [first, second] = funds;
  return first && !second ? <OnlyFund fund={first} {...props} /> : <SharesSheet funds={funds} {...props} />;
}
