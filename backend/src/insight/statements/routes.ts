import { statementRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { sendPage } from './send-page';
import { getSlip, getStatement } from './service';

export function serveStatements(api: Api): void {
  const on = routesTagged(api, 'Statements');
  on(statementRoutes.statement, async ({ caller, params, query }, reply) =>
    sendPage(reply, await getStatement(caller, params.id, query)),
  );
  on(statementRoutes.slip, async ({ caller, params, query }, reply) =>
    sendPage(reply, await getSlip(caller, params.id, query.today)),
  );
}
