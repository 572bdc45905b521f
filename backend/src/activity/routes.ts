import {
  activitySchema,
  appliedKeySchema,
  appliedKeysQuery,
  entryHistorySchema,
  idParams,
  pageOf,
  pageQuery,
} from '@fundbook/shared';
import { answers, type Api } from '../common/http/api';
import { listActivity, listAppliedKeys, listEntryHistory } from './service';

const tags = ['Activity'];
const paged = { tags, params: idParams, querystring: pageQuery };

export function activityRoutes(api: Api): void {
  api.get(
    '/funds/:id/activity',
    {
      schema: { ...paged, summary: 'List who did what in a fund', response: answers(pageOf(activitySchema)) },
    },
    ({ caller, params, query }) => listActivity(caller, params.id, query),
  );

  api.get(
    '/entries/:id/history',
    {
      schema: {
        ...paged,
        summary: 'List the versions of an entry',
        response: answers(pageOf(entryHistorySchema)),
      },
    },
    ({ caller, params, query }) => listEntryHistory(caller, params.id, query),
  );

  api.get(
    '/applied-keys',
    {
      schema: {
        tags,
        summary: 'Learn which of your idempotency keys took effect',
        querystring: appliedKeysQuery,
        response: answers(pageOf(appliedKeySchema)),
      },
    },
    ({ caller, query }) => listAppliedKeys(caller, query.keys),
  );
}
