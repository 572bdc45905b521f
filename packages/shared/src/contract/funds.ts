import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { fundInput, fundPatch, fundSchema } from '../schemas/fund';
import { NO_JSON, type Routes } from './route';

export const fundRoutes = {
  list: {
    method: 'GET',
    path: '/funds',
    summary: 'List your funds',
    query: pageQuery,
    reply: pageOf(fundSchema),
  },
  create: {
    method: 'POST',
    path: '/funds',
    summary: 'Create a fund',
    body: fundInput,
    creates: true,
    reply: fundSchema,
  },
  read: { method: 'GET', path: '/funds/:id', summary: 'Read a fund', params: idParams, reply: fundSchema },
  edit: {
    method: 'PATCH',
    path: '/funds/:id',
    summary: 'Edit, archive or unarchive a fund',
    params: idParams,
    body: fundPatch,
    keyed: true,
    reply: fundSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/funds/:id',
    summary: 'Delete a fund that has no other members',
    params: idParams,
    reply: NO_JSON,
  },
} satisfies Routes;
