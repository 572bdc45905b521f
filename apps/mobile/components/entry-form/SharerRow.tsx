import { t, type SplitWay } from '@fundbook/shared';
import { StyleSheet } from 'react-native';
import { Column, FieldError, Inline, Input, Money, Tap, Text, Tick, typedDecimal } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useTextScale } from '@/lib/platform/text-size';
import { readPart, startingText } from './split-values';

interface SharerRowProps {
  name: string;
  way: SplitWay;
  /** Undefined for someone who is not ticked. */
  typed: string | undefined;
  amount: string | undefined;
  currency: string;
  onChange(typed: string | undefined): void;
}

export function SharerRow({ name, way, typed, amount, currency, onChange }: SharerRowProps) {
  const fontScale = useTextScale();
  const [isTicked, isExact] = [typed !== undefined, way === 'exact'];
  const { problem } = way === 'equal' ? {} : readPart(way, typed ?? '', currency);
  return (
    <Column gap="hair" style={way !== 'equal' && styles.spaced}>
      <Inline>
        <Tap
          role="checkbox"
          aria-checked={isTicked}
          aria-label={name}
          onPress={() => onChange(isTicked ? undefined : startingText(way))}
          style={styles.person}
        >
          <Tick isOn={isTicked} />
          <Text variant="input" tone={isTicked ? 'text' : 'muted'} numberOfLines={2} style={styles.name}>
            {name}
          </Text>
        </Tap>
        {way !== 'equal' && (
          <Column style={{ width: (isExact ? 120 : 64) * fontScale, maxWidth: isExact ? '50%' : '28%' }}>
            <Input
              hideLabel
              selectTextOnFocus
              label={isExact ? t('Share ({name})', { name }) : t('Weight ({name})', { name })}
              aria-invalid={Boolean(problem)}
              inputMode="decimal"
              autoComplete="off"
              placeholder={typedDecimal(isExact ? '0.00' : '0')}
              value={typed ?? ''}
              onChangeText={onChange}
            />
          </Column>
        )}
        {!isExact && (
          <Column style={styles.amount}>
            {amount && <Money atEnd variant="label" value={amount} currency={currency} />}
          </Column>
        )}
      </Inline>
      <FieldError message={problem} />
    </Column>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingVertical: SPACE.hair },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.cards },
  name: { flex: 1, minWidth: 0 },
  amount: { width: '26%', alignItems: 'flex-end' },
});
