import {
  financialYear,
  flagField,
  may,
  personFinder,
  statementQuery,
  statementRoutes,
  t,
} from '@fundbook/shared';
import { useState } from 'react';
import { Banner, Button, Chip, Inline, PickerSheet, RangeSheet, rangeName } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { usePendingChanges } from '@/hooks/data/pending';
import { usePeople } from '@/hooks/data/people';
import { useHasPeopleOrDues } from '@/hooks/data/dues';
import { usePage } from '@/hooks/data/statements';
import { useAddressState } from '@/hooks/screen/address-state';
import { useToday } from '@/hooks/screen/today';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { isUnsent } from '@/lib/sync/pending-change';
import { useOpenLink } from './Links';
import { PageScreen } from './PageScreen';

/** An address with no dates means this year for a fund, so all time has to be asked for. */
const addressSchema = statementQuery.safeExtend({ allTime: flagField.optional() });

export function Statement({ fund }: { fund: ShownFund }) {
  const [{ from, to, allTime, memberId, ...lists }, change] = useAddressState(addressSchema);
  const [sheet, setSheet] = useState<'dates' | 'person'>();
  const onClose = () => setSheet(undefined);
  const today = useToday();
  const people = usePeople(fund.id);
  const person = personFinder(people)(memberId ?? '');
  const range = from || to || allTime || memberId ? { from, to } : financialYear(today, fund.yearStartMonth);
  const page = usePage(fund.id, statementRoutes.statement, {
    params: { id: fund.id },
    query: { ...lists, ...range, memberId, today },
  });
  const openLink = useOpenLink(fund.id);
  const hasUnsent = usePendingChanges().some(
    (queued) => queued.payload.entry.fundId === fund.id && isUnsent(queued),
  );
  const hasArrears = useHasPeopleOrDues(fund.id);

  const listChip = (list: 'arrears' | 'entries', label: string) => (
    <Chip
      role="checkbox"
      aria-checked={Boolean(lists[list])}
      chosen={lists[list]}
      icon={lists[list] ? 'check' : 'plus'}
      label={label}
      onPress={() => change({ [list]: !lists[list] })}
    />
  );
  const controls = (
    <>
      <Inline wrap>
        <Chip
          opens
          icon="calendar"
          label={rangeName(range, today, fund.yearStartMonth)}
          onPress={() => setSheet('dates')}
        />
        {(people.length > 1 || memberId) && (
          <Chip
            opens
            numberOfLines={1}
            label={person?.name ?? t('Whole fund')}
            onPress={() => setSheet('person')}
          />
        )}
        {!memberId && hasArrears && listChip('arrears', t('Arrears'))}
        {!memberId && listChip('entries', t('Every entry'))}
      </Inline>
      {hasUnsent && page.data !== undefined && (
        <Banner tone="warning" message={t('Changes that are waiting to sync are not in it yet.')} />
      )}
    </>
  );
  const actions = person && may('makeLink', fund) && (
    <Button
      kind="link"
      icon="qrcode"
      label={t('Their link')}
      needsServer
      busy={openLink.isBusy}
      style={{ paddingHorizontal: SPACE.cards }}
      onPress={() => openLink.run(person.id)}
    />
  );
  return (
    <>
      <PageScreen
        title={t('Statement')}
        parent={`/fund/${fund.id}`}
        fileName={[person?.name ?? fund.name, 'statement', range.to ?? today]}
        {...{ page, controls, actions }}
      />
      {sheet === 'dates' && (
        <RangeSheet
          yearStartMonth={fund.yearStartMonth}
          value={range}
          onChange={(chosen) => change({ ...chosen, allTime: !chosen.from && !chosen.to })}
          onClose={onClose}
        />
      )}
      {sheet === 'person' && (
        <PickerSheet
          title={t('Whose statement')}
          options={[
            { value: '', label: t('Whole fund') },
            ...people.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={person?.id ?? ''}
          onChange={(chosen) => change({ memberId: chosen })}
          onClose={onClose}
        />
      )}
    </>
  );
}
