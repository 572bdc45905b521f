import { idParams, reportQuery, reportSchema } from '@fundbook/shared';
import { answers, type Api } from '../common/http/api';
import { getReport } from './service';

const route = { tags: ['Reports'], params: idParams };

export function reportRoutes(api: Api): void {
  api.get(
    '/funds/:id/reports',
    {
      schema: {
        ...route,
        summary: 'Add up a fund by group',
        querystring: reportQuery,
        response: answers(reportSchema),
      },
    },
    ({ caller, params, query }) => getReport(caller, params.id, query),
  );
}
