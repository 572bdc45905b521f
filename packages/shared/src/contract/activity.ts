import { activityQuery, activitySchema } from '../schemas/activity';
import { entryHistorySchema } from '../schemas/events';
import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { type Routes } from './route';

export const activityRoutes = {
  ofFund: {
    method: 'GET',
    path: '/funds/:id/activity',
    summary: 'List who did what in a fund',
    params: idParams,
    query: activityQuery,
    reply: pageOf(activitySchema),
  },
  ofEntry: {
    method: 'GET',
    path: '/entries/:id/history',
    summary: 'List the versions of an entry',
    params: idParams,
    query: pageQuery,
    reply: pageOf(entryHistorySchema),
  },
} satisfies Routes;
