import { toHundredths, type Fund } from '@fundbook/shared';
import { SPACE } from '@/constants/theme';
import { useBudgets } from '@/hooks/data/plans';
import { useToday } from '@/hooks/screen/today';
import { BudgetBar } from './BudgetBar';

/** Above the ledger: a project's target, or another fund's appeal until it is reached or over. */
export function FundTarget({ fund }: { fund: Fund }) {
  const oneOffs = useBudgets(fund.id).filter(({ every }) => every === 'once');
  const today = useToday();
  const targets = oneOffs.filter(({ kind }) => kind === 'income');
  const budget =
    fund.type === 'project'
      ? (targets.at(-1) ?? oneOffs.at(-1))
      : targets.findLast(
          ({ to, actual, amount }) => (to ?? today) >= today && toHundredths(actual) < toHundredths(amount),
        );
  return (
    budget && <BudgetBar budget={budget} currency={fund.currency} style={{ paddingVertical: SPACE.tiles }} />
  );
}
