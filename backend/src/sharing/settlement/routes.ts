import { settlementRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { proposeSettlement } from './proposal';
import { recordSettlement } from './recording';

export function serveSettlement(api: Api): void {
  const on = routesTagged(api, 'Settling up');
  on(settlementRoutes.propose, ({ caller, params, query }) =>
    proposeSettlement(caller, params.id, query.today),
  );
  on(settlementRoutes.record, ({ caller, params, body }) => recordSettlement(caller, params.id, body));
}
