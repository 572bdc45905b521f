import { magnitude, t, toHundredths, type Budget, type EntryKind, type Hundredths } from '@fundbook/shared';
import { StyleSheet, type ViewProps } from 'react-native';
import { Inline, ProgressBar, Tap, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { dotted, moneyText } from '@/lib/i18n/format';
import { openBudgetEntries } from './links';
import { useBudgetCategory, useBudgetTitle } from './titles';
import { budgetPeriodText, subjectText } from './wording';

interface ProgressProps {
  title: string;
  caption?: string;
  kind: EntryKind;
  actual: Hundredths;
  budgeted: Hundredths;
  currency: string;
  onPress(): void;
  style?: ViewProps['style'];
}

function standingText(kind: EntryKind, left: Hundredths, currency: string): string {
  const amount = moneyText(magnitude(left), currency);
  if (kind === 'income') return left > 0n ? t('{amount} to go', { amount }) : t('Reached');
  return left < 0n ? t('{amount} over', { amount }) : t('{amount} left', { amount });
}

/** An actual figure against its budget or target. */
export function BudgetProgress({
  title,
  caption,
  kind,
  actual,
  budgeted,
  currency,
  onPress,
  style,
}: ProgressProps) {
  const left = budgeted - actual;
  const tone = kind === 'income' ? 'income' : left < 0n ? 'expense' : 'link';
  const figures = t('{actual} of {budgeted}', {
    actual: moneyText(actual, currency),
    budgeted: moneyText(budgeted, currency),
  });
  return (
    <Tap onPress={onPress} style={[styles.progress, style]}>
      <Inline spread wrap>
        <Text variant="name" style={styles.shrinks}>
          {title}
        </Text>
        <Text variant="label" tone={left > 0n || tone === 'link' ? 'secondary' : tone}>
          {standingText(kind, left, currency)}
        </Text>
      </Inline>
      <ProgressBar label={title} done={Number(actual)} total={Number(budgeted)} tone={tone} />
      <Inline spread wrap>
        <Text variant="meta" tone="secondary">
          {figures}
        </Text>
        {caption && (
          <Text variant="meta" style={styles.shrinks}>
            {caption}
          </Text>
        )}
      </Inline>
    </Tap>
  );
}

/** A budget's present period. It opens the entries that count against it. */
export function BudgetBar({
  budget,
  ...rest
}: { budget: Budget } & Pick<ProgressProps, 'currency' | 'style'>) {
  const [title, category] = [useBudgetTitle(budget), useBudgetCategory(budget)];
  return (
    <BudgetProgress
      {...rest}
      title={title}
      caption={dotted(
        budget.name && budget.categoryId && subjectText(budget, category?.name),
        budgetPeriodText(budget),
      )}
      kind={budget.kind}
      actual={toHundredths(budget.actual)}
      budgeted={toHundredths(budget.amount)}
      onPress={() => openBudgetEntries(budget.fundId, budget, category)}
    />
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.tight + SPACE.hair },
  shrinks: { flexShrink: 1 },
});
