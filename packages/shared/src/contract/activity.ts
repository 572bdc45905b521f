import { activitySchema } from '../schemas/activity';
import { appliedKeySchema, appliedKeysQuery, entryHistorySchema } from '../schemas/events';
import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { type Routes } from './route';

export const activityRoutes = {
  ofFund: {
    method: 'GET',
    path: '/funds/:id/activity',
    summary: 'List who did what in a fund',
    params: idParams,
    query: pageQuery,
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
  appliedKeys: {
    method: 'GET',
    path: '/applied-keys',
    summary: 'Learn which of your idempotency keys took effect',
    query: appliedKeysQuery,
    reply: pageOf(appliedKeySchema),
  },
} satisfies Routes;
