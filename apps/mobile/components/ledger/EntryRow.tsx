import { t, type Hundredths } from '@fundbook/shared';
import { memo } from 'react';
import { entryTitle, sortOf } from '@/components/entry-facts/wording';
import { Badge, Column, Inline, Money, Tap, Text, Tick, figuresAtEnd } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import { dotted, shortDayText } from '@/lib/i18n/format';
import type { ShownEntry } from '@/lib/sync/overlay';
import { EntryAmount, ReceiptMark, ReconciledMark } from './EntryMarks';
import { openEntry } from './links';
import { groupName } from './wording';

export interface EntryRowProps {
  entry: ShownEntry;
  currency: string;
  /** The member's name in a shared fund, or the fund's on the dashboard. */
  whose?: string;
  /** Its place or pocket, in a fund that has several. */
  where?: string;
  /** A move's two ends. */
  route?: string | null;
  runningBalance?: Hundredths | null;
  /** The id by which the arrow keys find it. */
  id?: string;
  /** It shows in the panel beside the list. */
  isOpen?: boolean;
  /** Undefined while no entry is selected. */
  isTicked?: boolean | undefined;
  onTick?(entryId: string): void;
}

/** A month of dues would otherwise be rows that all read the same. */
function titleOrPayer(entry: ShownEntry): string {
  const title = entryTitle(entry);
  const isBarePayment =
    entry.kind === 'income' && title === entry.categoryName && entry.memberId !== entry.authorId;
  return (isBarePayment && entry.memberName) || title;
}

export const EntryRow = memo(function EntryRow(row: EntryRowProps) {
  const { entry, currency, runningBalance = null, isTicked, onTick } = row;
  const styles = useStyles();
  const direction = entry.kind === 'income' ? t('Moved in') : t('Moved out');
  const title = entry.nature === 'move' && !entry.note ? direction : titleOrPayer(entry);
  const tick = onTick && (() => onTick(entry.id));
  const asTickBox =
    tick &&
    isTicked !== undefined &&
    ({ role: 'checkbox', 'aria-checked': isTicked, onPress: tick } as const);
  const isTinted = row.isOpen || isTicked;
  const tone = isTinted ? 'secondary' : 'muted';
  const facts = dotted(
    shortDayText(entry.date),
    entry.categoryName !== title && entry.categoryName && groupName('category', entry.categoryName),
    entry.nature !== 'ordinary' && ![sortOf(entry), direction].includes(title) && !row.route && sortOf(entry),
    // A pocket's name says whose it is.
    !(row.where && entry.placeId === entry.memberId) && row.whose !== title && row.whose,
    row.route ?? row.where,
    entry.shares.length > 0 && t('split|said of an expense'),
    entry.version > 1 && !entry.deleted && t('edited'),
  );

  return (
    <Tap
      id={row.id}
      testID="entry-row"
      onPress={() => openEntry(entry)}
      onLongPress={tick}
      accessibilityActions={tick && [{ name: 'select', label: t('Select') }]}
      onAccessibilityAction={tick}
      {...asTickBox}
      style={[styles.row, isTinted && styles.open]}
    >
      {isTicked !== undefined && <Tick isOn={isTicked} />}
      <Column gap="hair" grow>
        <Inline gap="tight">
          <Text variant="name" numberOfLines={1} style={styles.shrinks}>
            {title}
          </Text>
          <ReceiptMark entry={entry} />
          <ReconciledMark entry={entry} />
        </Inline>
        <Inline wrap>
          <Text variant="meta" tone={tone} numberOfLines={2} style={styles.shrinks}>
            {facts}
          </Text>
          {entry.isWaiting && <Badge tone="warning" label={t('Waiting to sync')} />}
        </Inline>
      </Column>
      <Column gap="hair" style={figuresAtEnd}>
        <EntryAmount entry={entry} currency={currency} />
        {runningBalance !== null && (
          <Money atEnd variant="meta" tone={tone} value={runningBalance} currency={currency} />
        )}
      </Column>
    </Tap>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.cards,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tiles,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    outlineOffset: -2,
    // A browser would take the long press for choosing text.
    userSelect: 'none',
  },
  open: { backgroundColor: colors.info.fill },
  shrinks: { flexShrink: 1 },
}));
