import { budgetRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { listBudgets, listProposals } from './reads';
import { addBudget, editBudget, removeBudget } from './writes';

export function serveBudgets(api: Api): void {
  const on = routesTagged(api, 'Budgets');
  on(budgetRoutes.list, ({ caller, params, query }) => listBudgets(caller, params.id, query));
  on(budgetRoutes.proposals, ({ caller, params, query }) => listProposals(caller, params.id, query));
  on(budgetRoutes.add, ({ caller, params, query, body }) => addBudget(caller, params.id, body, query.today));
  on(budgetRoutes.edit, ({ caller, params, query, body }) =>
    editBudget(caller, params.id, body, query.today),
  );
  on(budgetRoutes.remove, ({ caller, params }) => removeBudget(caller, params.id));
}
