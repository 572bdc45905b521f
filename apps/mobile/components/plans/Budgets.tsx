import { isSameSubject, may, t, type Budget, type Fund } from '@fundbook/shared';
import { router } from 'expo-router';
import { Button, Card, Chip, Column, Empty, IconButton, Inline, SectionLabel, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFundParts } from '@/hooks/data/places';
import { useBudgetProposals, useBudgets } from '@/hooks/data/plans';
import { themedStyles } from '@/hooks/screen/theme';
import { dotted, moneyText } from '@/lib/i18n/format';
import { BudgetBar } from './BudgetBar';
import { useBudgetTitle } from './titles';

const PROPOSALS = 4;

function BudgetRow({ fund, budget }: { fund: Fund; budget: Budget }) {
  const styles = useStyles();
  const name = useBudgetTitle(budget);
  return (
    <Inline role="listitem" gap="tight" style={styles.row}>
      <BudgetBar budget={budget} currency={fund.currency} style={styles.bar} />
      {may('changeBudgets', fund) && (
        <Column style={styles.edit}>
          <IconButton
            icon="pencil"
            tone="muted"
            label={t('Edit {name}', { name })}
            onPress={() => router.push(`/fund/${fund.id}/budget/${budget.id}`)}
          />
        </Column>
      )}
    </Inline>
  );
}

/** The largest expenses of the past year that have no budget yet. */
function Proposals({ fund, budgets }: { fund: Fund; budgets: Budget[] }) {
  const categories = useFundParts(fund.id)?.categories ?? [];
  const proposals = useBudgetProposals(fund.id)
    .filter(
      (one) =>
        one.kind === 'expense' && one.categoryId && !budgets.some((budget) => isSameSubject(budget, one)),
    )
    .slice(0, PROPOSALS);
  if (proposals.length === 0) return null;
  return (
    <Column gap="hair">
      <Text variant="meta">{t('Monthly budgets proposed from the past year')}</Text>
      <Inline wrap gap="tight">
        {proposals.map(({ categoryId, month }) => (
          <Chip
            key={categoryId}
            acts
            icon="plus"
            label={dotted(
              categories.find(({ id }) => id === categoryId)?.name,
              moneyText(month, fund.currency),
            )}
            onPress={() =>
              router.push(`/fund/${fund.id}/budget/new?categoryId=${categoryId}&amount=${month}`)
            }
          />
        ))}
      </Inline>
    </Column>
  );
}

export function Budgets({ fund }: { fund: Fund }) {
  const styles = useStyles();
  const budgets = useBudgets(fund.id);
  const maySet = may('changeBudgets', fund);
  const add = () => router.push(`/fund/${fund.id}/budget/new`);
  const title = t('Budgets and targets');
  return (
    <>
      <SectionLabel
        end={
          maySet &&
          budgets.length > 0 && <Button kind="link" icon="plus" label={t('New budget')} onPress={add} />
        }
      >
        {title}
      </SectionLabel>
      {budgets.length > 0 ? (
        <Card flush role="list" aria-label={title}>
          {budgets.map((budget) => (
            <BudgetRow key={budget.id} {...{ fund, budget }} />
          ))}
        </Card>
      ) : (
        <Empty icon="bullseye" message={t('No budgets or targets yet.')}>
          {maySet && (
            <Inline wrap style={styles.choices}>
              <Button kind="secondary" label={t('New budget')} onPress={add} />
              <Button
                kind="secondary"
                label={t('New target')}
                onPress={() => router.push(`/fund/${fund.id}/budget/new?kind=income&every=once`)}
              />
            </Inline>
          )}
        </Empty>
      )}
      {maySet && <Proposals {...{ fund, budgets }} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: SPACE.gutter, borderBottomWidth: 1, borderColor: colors.divider },
  bar: { flex: 1, paddingVertical: SPACE.cards },
  choices: { justifyContent: 'center', rowGap: SPACE.tiles },
  edit: { marginEnd: -SPACE.cards },
}));
