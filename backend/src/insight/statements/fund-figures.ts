import {
  NO_FLOW,
  addFlows,
  budgetLines,
  periodBefore,
  type Balances,
  type BudgetLine,
  type Day,
  type DayRange,
  type Flow,
} from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import type { FundRow } from '../../common/database/tables';
import { sumsByKey } from '../../ledger/totals/kept-totals';
import { readBalances } from '../reports/balances';
import { categoryNames } from '../reports/names';
import { readBudgets } from '../../books/budgets/rows';
import { categoriesOf } from '../../ledger/categories';

export interface PeriodFigures {
  range: DayRange;
  balances: Balances;
  /** By category, and under '' for none. */
  flows: Map<string, Flow>;
  totals: Flow;
}

/** All that a link may show of a fund: it holds no person, place, beneficiary or note. */
export interface FundSummary {
  fund: Pick<FundRow, 'name' | 'currency' | 'closedThrough'>;
  today: Day;
  categories: Map<string, string>;
  period: PeriodFigures;
  before: PeriodFigures | undefined;
  budgets: BudgetLine[];
}

/** Before the books began nothing is known, and a column of zeros would say that nothing happened. */
const hasFigures = ({ flows, balances }: PeriodFigures) =>
  flows.size > 0 || Object.values(balances).some((amount) => amount !== '0.00');

/** Read from kept totals, so its cost does not grow with the fund's entries. */
export async function readFundSummary(
  tx: Reader,
  fund: FundRow,
  range: DayRange,
  today: Day,
): Promise<FundSummary> {
  const categories = await categoryNames(tx, fund.id);
  async function figuresOf(range: DayRange): Promise<PeriodFigures> {
    const flows = new Map<string, Flow>();
    for (const [id, sums] of await sumsByKey(tx, fund.id, 'category', range)) {
      // A deleted category keeps its totals until a job has cleared its entries.
      const key = categories.has(id) ? id : '';
      flows.set(key, addFlows(flows.get(key) ?? NO_FLOW, sums));
    }
    const totals = [...flows.values()].reduce(addFlows, NO_FLOW);
    return { range, flows, totals, balances: await readBalances(tx, fund.id, range) };
  }
  const [period, earlier] = [await figuresOf(range), periodBefore(range)];
  const before = earlier && (await figuresOf(earlier));
  const plans = {
    budgets: await readBudgets(tx, fund.id),
    categories: await categoriesOf(tx, fund.id).execute(),
  };
  return {
    fund,
    today,
    categories,
    period,
    budgets: budgetLines(plans, range, today),
    before: before && hasFigures(before) ? before : undefined,
  };
}
