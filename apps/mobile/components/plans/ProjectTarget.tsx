import type { Fund } from '@fundbook/shared';
import { SPACE } from '@/constants/theme';
import { useBudgets } from '@/hooks/data/plans';
import { BudgetBar } from './BudgetBar';

/** A project keeps its target in sight, above the ledger. */
export function ProjectTarget({ fund }: { fund: Fund }) {
  const oneOffs = useBudgets(fund.id).filter(({ every }) => every === 'once');
  const budget = oneOffs.findLast(({ kind }) => kind === 'income') ?? oneOffs.at(-1);
  return (
    budget && <BudgetBar budget={budget} currency={fund.currency} style={{ paddingVertical: SPACE.tiles }} />
  );
}
