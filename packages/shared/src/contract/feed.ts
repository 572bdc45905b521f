import { entryChangesQuery, entryChangesSchema, feedsInput, feedsSchema } from '../schemas/feed';
import { idParams } from '../schemas/fields';
import type { Routes } from './route';

export const feedRoutes = {
  ofFund: {
    method: 'GET',
    path: '/funds/:id/entry-changes',
    summary: 'Read what changed in a fund since a revision',
    params: idParams,
    query: entryChangesQuery,
    reply: entryChangesSchema,
  },
  ofAllFunds: {
    method: 'POST',
    path: '/feeds',
    summary: 'Read what changed in all your funds',
    description: 'It changes nothing. It is a POST because its question can be longer than an address.',
    onlyReads: true,
    body: feedsInput,
    reply: feedsSchema,
  },
} satisfies Routes;
