import { dashboardRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { getDashboard } from './service';

export function serveDashboard(api: Api): void {
  const on = routesTagged(api, 'Dashboard');
  on(dashboardRoutes.read, ({ caller, query }) => getDashboard(caller, query.today));
}
