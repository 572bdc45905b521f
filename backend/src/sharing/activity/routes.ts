import { activityRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { listActivity, listEntryHistory } from './service';

export function serveActivity(api: Api): void {
  const on = routesTagged(api, 'Activity');
  on(activityRoutes.ofFund, ({ caller, params, query }) => listActivity(caller, params.id, query));
  on(activityRoutes.ofEntry, ({ caller, params, query }) => listEntryHistory(caller, params.id, query));
}
