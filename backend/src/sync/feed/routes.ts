import { feedRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { readFeeds, readFundFeed } from './service';

export function serveFeeds(api: Api): void {
  const on = routesTagged(api, 'Changes');
  on(feedRoutes.ofFund, ({ caller, params, query }) => readFundFeed(caller, params.id, query.since));
  on(feedRoutes.ofAllFunds, ({ caller, body }) => readFeeds(caller, body));
}
