import { categoryInput, categoryPatch, categorySchema } from '../schemas/category';
import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { NO_JSON, type Routes } from './route';

export const categoryRoutes = {
  list: {
    method: 'GET',
    path: '/funds/:id/categories',
    summary: "List a fund's categories",
    params: idParams,
    query: pageQuery,
    reply: pageOf(categorySchema),
  },
  add: {
    method: 'POST',
    path: '/funds/:id/categories',
    summary: 'Add a category',
    params: idParams,
    body: categoryInput,
    creates: true,
    reply: categorySchema,
  },
  edit: {
    method: 'PATCH',
    path: '/categories/:id',
    summary: 'Rename a category or change its kind',
    params: idParams,
    body: categoryPatch,
    reply: categorySchema,
  },
  remove: {
    method: 'DELETE',
    path: '/categories/:id',
    summary: 'Delete a category; its entries become uncategorised',
    params: idParams,
    reply: NO_JSON,
  },
} satisfies Routes;
