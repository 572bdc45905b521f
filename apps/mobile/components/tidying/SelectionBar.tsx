import {
  isUnfiltered,
  signedHundredths,
  sumOf,
  t,
  type BeforeOpening,
  type BulkEdits,
} from '@fundbook/shared';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { SelectionBarProps } from '@/components/ledger/selection';
import {
  Button,
  Column,
  Failure,
  Icon,
  IconButton,
  Inline,
  OfflineNote,
  PickerSheet,
  Tap,
  Text,
  type IconName,
  type Tone,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFundParts } from '@/hooks/data/places';
import { useBackButton } from '@/hooks/screen/back-button';
import { useIsInView, useIsWide } from '@/hooks/screen/layout';
import { useIsOnline } from '@/hooks/screen/online';
import { useShortcut } from '@/hooks/screen/shortcuts';
import { themedStyles } from '@/hooks/screen/theme';
import { moneyText } from '@/lib/i18n/format';
import { useBulkChange } from './bulk-change';
import { FieldSheet } from './FieldSheet';
import type { BulkChange } from './obstacles';

interface Action {
  label: string;
  icon: IconName;
  tone?: Tone;
  run(): unknown;
}

function OpeningSheet({
  onChange,
  onClose,
}: {
  onChange(answer: BeforeOpening | undefined): void;
  onClose(): void;
}) {
  return (
    <PickerSheet<BeforeOpening | undefined>
      title={t('Some are dated before this place’s starting balance')}
      options={[
        {
          value: 'inside',
          label: t('Already in the starting balance'),
          detail: t('It is corrected, so that they are not counted twice.'),
        },
        { value: 'extra', label: t('On top of it') },
      ]}
      value={undefined}
      {...{ onChange, onClose }}
    />
  );
}

/** Under a list: what can be done to its ticked entries or, while none is, the way to tick all that a filter found. */
export function SelectionBar(props: SelectionBarProps) {
  const {
    fund,
    filter,
    isAllSelected,
    selection: { entries, selectAll, clear },
  } = props;
  const styles = useStyles();
  const [isWide, isOnline] = [useIsWide(), useIsOnline()];
  const { people = [], places = [] } = useFundParts(fund.id) ?? {};
  const [field, setField] = useState<keyof BulkEdits>();
  const [unanswered, setUnanswered] = useState<BulkChange>();
  const change = useBulkChange(props, setUnanswered);
  const isActive = useIsInView() && entries.length > 0;
  useBackButton(clear, isActive);
  useShortcut('close', clear, isActive);

  const all = <Button kind="link" label={t('Select all')} busy={selectAll.isBusy} onPress={selectAll.run} />;
  if (entries.length === 0) {
    // A table has a tick box for all in its head.
    if (isWide ? !filter.beneficiary : isUnfiltered(filter)) return null;
    return (
      <Inline spread wrap style={styles.bar}>
        {all}
        {filter.beneficiary && (
          <Button
            needsServer
            kind="link"
            icon="pencil"
            label={t('Rename or merge')}
            onPress={() => selectAll.run(() => setField('beneficiary'))}
          />
        )}
      </Inline>
    );
  }

  const edits: (Action | false)[] = [
    { label: t('Category'), icon: 'tag', run: () => setField('categoryId') },
    people.length > 1 && { label: t('Person'), icon: 'user', run: () => setField('memberId') },
    Math.max(people.length, places.length) > 1 && {
      label: t('Place'),
      icon: 'bank',
      run: () => setField('placeId'),
    },
    { label: t('Beneficiary'), icon: 'pencil', run: () => setField('beneficiary') },
    { label: t('Delete'), icon: 'trash', tone: 'expense', run: () => change.run({ action: 'delete' }) },
  ];
  const restore: Action = { label: t('Restore'), icon: 'undo', run: () => change.run({ action: 'restore' }) };
  const actions = filter.deleted ? [restore] : edits.filter((action) => action !== false);

  return (
    <View role="toolbar" aria-label={t('Selected entries')} style={[styles.bar, styles.raised]}>
      {(change.failure || !isOnline) && (
        <Column gap="tight" style={styles.notices}>
          <OfflineNote />
          <Failure message={change.failure} />
        </Column>
      )}
      <Inline wrap gap="wide">
        <Inline style={styles.summary}>
          <IconButton
            label={t('Select none')}
            icon="close"
            tone="secondary"
            onPress={clear}
            style={styles.close}
          />
          <Inline grow wrap aria-live="polite">
            <Text variant="name">{t('{count, number} selected', { count: entries.length })}</Text>
            <Text tone="secondary">
              {moneyText(sumOf(entries.map(signedHundredths)), fund.currency, { signed: true })}
            </Text>
          </Inline>
          {change.isBusy ? <ActivityIndicator aria-label={t('Loading')} /> : !isAllSelected && all}
        </Inline>
        <Inline wrap gap={isWide ? 'wide' : 'tight'} style={styles.actions}>
          {actions.map(({ label, icon, tone = 'link', run }) => (
            <Tap
              key={icon}
              aria-label={label}
              disabled={change.isBusy || !isOnline}
              onPress={run}
              style={isWide ? styles.wideAction : styles.action}
            >
              <Icon name={icon} tone={tone} size={isWide ? 16 : 18} />
              <Text variant={isWide ? 'label' : 'badge'} tone={tone}>
                {label}
              </Text>
            </Tap>
          ))}
        </Inline>
      </Inline>
      {field && (
        <FieldSheet
          fundId={fund.id}
          {...{ field, entries }}
          onSet={(set) => change.run({ action: 'edit', set })}
          onClose={() => setField(undefined)}
        />
      )}
      {unanswered && (
        <OpeningSheet
          onChange={(beforeOpening) => change.run({ ...unanswered, beforeOpening })}
          onClose={() => setUnanswered(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingHorizontal: SPACE.gutter,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
  },
  raised: { paddingVertical: SPACE.tight, borderTopWidth: 2, borderColor: colors.link },
  notices: { paddingTop: SPACE.tiles },
  summary: { flexGrow: 1000, flexBasis: 280, flexShrink: 1 },
  close: { marginStart: -SPACE.cards, marginEnd: -SPACE.tiles },
  actions: { flexGrow: 1, flexShrink: 1, minWidth: 200, justifyContent: 'flex-end' },
  action: { flexGrow: 1, alignItems: 'center', gap: SPACE.hair, paddingVertical: SPACE.tight },
  wideAction: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
