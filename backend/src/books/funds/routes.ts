import { fundRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { createFund, deleteFund, editFund, getFund, listFunds } from './service';

export function serveFunds(api: Api): void {
  const on = routesTagged(api, 'Funds');
  on(fundRoutes.list, ({ caller, query }) => listFunds(caller, query));
  on(fundRoutes.create, ({ caller, body }) => createFund(caller, body));
  on(fundRoutes.read, ({ caller, params }) => getFund(caller, params.id));
  on(fundRoutes.edit, ({ caller, params, body }) => editFund(caller, params.id, body));
  on(fundRoutes.remove, ({ caller, params }) => deleteFund(caller, params.id));
}
