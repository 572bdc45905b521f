import { t } from '@fundbook/shared';
import { entryTitle } from '@/components/entry-facts/wording';
import { EntryAmount } from '@/components/ledger/EntryMarks';
import { openEntry } from '@/components/ledger/links';
import { Column, Icon, IconButton, Inline, Tap, Text, figuresAtEnd } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import { dotted, shortDayText } from '@/lib/i18n/format';
import type { ShownEntry } from '@/lib/sync/overlay';

interface TickRowProps {
  entry: ShownEntry;
  currency: string;
  /** A move's two ends. */
  route: string | null;
  /** Whose payment it is, if not its author's. */
  payer: string | null;
  isTicked: boolean;
  onToggle(): void;
}

export function TickRow({ entry, currency, route, payer, isTicked, onToggle }: TickRowProps) {
  const styles = useStyles();
  const title = entryTitle(entry);
  const note = entry.note?.split('\n')[0];
  return (
    <Inline gap="hair" style={[styles.row, isTicked && styles.ticked]}>
      <Tap role="checkbox" aria-checked={isTicked} onPress={onToggle} style={styles.tick}>
        <Column style={styles.box}>
          <Icon name={isTicked ? 'check-square' : 'square-o'} size={22} tone={isTicked ? 'link' : 'muted'} />
        </Column>
        <Column gap="hair" grow>
          <Text variant="name" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="meta" tone="secondary" numberOfLines={2}>
            {dotted(
              shortDayText(entry.date),
              route,
              payer,
              entry.invoiceNo,
              note !== title && note,
              entry.isWaiting && t('Waiting to sync'),
            )}
          </Text>
        </Column>
        <Column style={figuresAtEnd}>
          <EntryAmount entry={entry} currency={currency} />
        </Column>
      </Tap>
      <IconButton
        label={t('Open {name}', { name: title })}
        icon="angle-right"
        tone="muted"
        onPress={() => openEntry(entry)}
      />
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.divider },
  ticked: { backgroundColor: colors.info.fill },
  box: { width: 22 },
  tick: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.cards,
    paddingStart: SPACE.gutter,
    paddingVertical: SPACE.tiles,
    outlineOffset: -2,
  },
}));
