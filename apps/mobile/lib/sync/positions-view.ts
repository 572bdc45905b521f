import { NO_FLOW, netOf, sumsUpTo, type Day, type Position } from '@fundbook/shared';
import { viewAccounts } from './dues-view';
import type { FundView } from './overlay';

/** Answers the function that gives anyone's arrears and pocket up to today, with unsent changes counted. */
export function viewPositions(view: FundView, today: Day): (personId: string) => Position {
  const accountOf = viewAccounts(view, today);
  const pockets = sumsUpTo(view.totals, { dimension: 'place', grain: 'all' }, today);
  return (personId) => ({
    personId,
    arrears: accountOf(personId).arrears,
    pocket: netOf(pockets.get(personId) ?? NO_FLOW),
  });
}
