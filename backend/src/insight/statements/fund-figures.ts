import {
  NO_FLOW,
  addFlows,
  periodBefore,
  type Balances,
  type Day,
  type DayRange,
  type Flow,
} from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import type { FundRow } from '../../common/database/tables';
import { sumsByKey } from '../../ledger/totals/kept-totals';
import { readBalances } from '../reports/balances';
import { categoryNames } from '../reports/names';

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
}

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
  const earlier = periodBefore(range);
  return {
    fund,
    today,
    categories,
    period: await figuresOf(range),
    before: earlier && (await figuresOf(earlier)),
  };
}
