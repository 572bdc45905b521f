import { chargeRoutes, duesRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { addCharge, editCharge, listCharges, removeCharge } from './charges';
import { addPlan, editPlan, listPlans, removePlan } from './plans';

export function serveDues(api: Api): void {
  const on = routesTagged(api, 'Dues');
  on(duesRoutes.list, ({ caller, params, query }) => listPlans(caller, params.id, query));
  on(duesRoutes.add, ({ caller, params, body }) => addPlan(caller, params.id, body));
  on(duesRoutes.edit, ({ caller, params, body }) => editPlan(caller, params.id, body));
  on(duesRoutes.remove, ({ caller, params }) => removePlan(caller, params.id));
  on(chargeRoutes.list, ({ caller, params, query }) => listCharges(caller, params.id, query));
  on(chargeRoutes.add, ({ caller, params, body }) => addCharge(caller, params.id, body));
  on(chargeRoutes.edit, ({ caller, params, body }) => editCharge(caller, params.id, body));
  on(chargeRoutes.remove, ({ caller, params }) => removeCharge(caller, params.id));
}
