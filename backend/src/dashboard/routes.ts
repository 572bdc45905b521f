import { dashboardQuery, dashboardSchema } from '@fundbook/shared';
import { answers, type Api } from '../common/http/api';
import { getDashboard } from './service';

export function dashboardRoutes(api: Api): void {
  api.get(
    '/dashboard',
    {
      schema: {
        tags: ['Dashboard'],
        summary: 'Read the totals of all your funds',
        querystring: dashboardQuery,
        response: answers(dashboardSchema),
      },
    },
    ({ caller, query }) => getDashboard(caller, query.today),
  );
}
