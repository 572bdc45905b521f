import { t, type ImportedRow, type Reading } from '@fundbook/shared';
import { View } from 'react-native';
import { Column, IconButton, Money, Text, figuresAtEnd, type Tone } from '@/components/ui';
import { SPACE, TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import { dayText, dotted } from '@/lib/i18n/format';
import type { ReadingControls } from './OpenPoints';

interface FileLineProps extends Omit<ReadingControls, 'preview'> {
  row: ImportedRow;
  reading: Reading;
  currency: string;
}

const REASON_TONES: Partial<Record<ImportedRow['status'], Tone>> = {
  new: 'info',
  similar: 'warning',
  unreadable: 'expense',
};

function titleOf({
  nature,
  kind,
  beneficiary,
  note,
  product,
  categoryName,
  memberName,
  text,
}: ImportedRow): string {
  if (!kind) return text ?? '';
  if (nature !== 'ordinary') return nature === 'opening' ? t('Starting balance') : t('Move');
  return (
    beneficiary ??
    note ??
    product ??
    categoryName ??
    memberName ??
    (kind === 'income' ? t('Income') : t('Expense'))
  );
}

/** A row of the file, as the entry that it would be, or with the reason why it is none. */
export function FileLine({ row, reading, currency, isBusy, onChange }: FileLineProps) {
  const styles = useStyles();
  const { line, status, reason, kind, amount, date } = row;
  const isAdded = status === 'new' || (status === 'similar' && reading.similar !== 'skip');
  const title = titleOf(row);
  const others = [row.product, row.categoryName, row.memberName, row.note?.replaceAll('\n', ' ')].filter(
    (text) => text !== title,
  );
  const { skipLines } = reading;

  return (
    <View testID="file-line" style={styles.row}>
      <Column gap="hair" grow>
        {title !== '' && (
          <Text variant={kind ? 'name' : 'body'} tone={isAdded ? 'text' : 'muted'} numberOfLines={1}>
            {title}
          </Text>
        )}
        {date && (
          <Text variant="meta" numberOfLines={1}>
            {dotted(dayText(date), ...others)}
          </Text>
        )}
        {reason && (
          <Text variant="meta" tone={REASON_TONES[status]}>
            {status === 'new' ? reason : t('Line {line}: {reason}', { line, reason })}
          </Text>
        )}
      </Column>
      {amount && (
        <Column style={figuresAtEnd}>
          <Money
            atEnd
            signed
            tone={isAdded ? undefined : 'muted'}
            value={kind === 'expense' ? `-${amount}` : amount}
            currency={currency}
          />
        </Column>
      )}
      <View style={styles.action}>
        {skipLines.includes(line) ? (
          <IconButton
            label={t('Put line {line} back', { line })}
            icon="plus"
            tone="link"
            disabled={isBusy}
            onPress={() => onChange({ skipLines: skipLines.filter((other) => other !== line) })}
          />
        ) : (
          (isAdded || status === 'unreadable') && (
            <IconButton
              label={t('Leave line {line} out', { line })}
              icon="times"
              tone="muted"
              disabled={isBusy}
              onPress={() => onChange({ skipLines: [...skipLines, line] })}
            />
          )
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tiles,
    paddingStart: SPACE.gutter,
    paddingEnd: SPACE.tight,
    paddingVertical: SPACE.tiles,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  action: { minWidth: TARGET },
}));
