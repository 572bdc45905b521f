import { t, type Hundredths } from '@fundbook/shared';
import { Column, Icon, Inline, Money, Text, type Tone } from '@/components/ui';

interface DifferenceBarProps {
  currency: string;
  /** Null until a balance has been typed. */
  statement: Hundredths | null;
  /** The balance last reconciled, with the ticked entries. */
  ticked: Hundredths;
}

export function DifferenceBar({ currency, statement, ticked }: DifferenceBarProps) {
  const isBalanced = statement === ticked;
  const figures: { label: string; value: Hundredths | null; tone?: Tone }[] = [
    { label: t('Statement'), value: statement },
    { label: t('Ticked balance'), value: ticked },
    {
      label: t('Difference'),
      value: statement === null ? null : statement - ticked,
      tone: isBalanced ? 'income' : 'warning',
    },
  ];
  return (
    <Inline align="flex-start">
      {figures.map(({ label, value, tone }) => (
        <Column key={label} gap="hair" grow role="group" aria-label={label} aria-live={tone && 'polite'}>
          <Inline gap="tight">
            <Text variant="meta" maxFontSizeMultiplier={1.2} style={{ flexShrink: 1 }}>
              {label}
            </Text>
            {tone && isBalanced && <Icon name="check-circle" size={13} tone="income" />}
          </Inline>
          {value === null ? (
            <Text variant="name" tone="muted">
              {'—'}
            </Text>
          ) : (
            <Money {...{ value, currency }} tone={tone ?? 'text'} />
          )}
        </Column>
      ))}
    </Inline>
  );
}
