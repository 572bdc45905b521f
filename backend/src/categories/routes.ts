import { categoryInput, categoryPatch, categorySchema, idParams, pageOf, pageQuery } from '@fundbook/shared';
import { NO_CONTENT, answers, creates, type Api } from '../common/http/api';
import { addCategory, editCategory, listFundCategories, removeCategory } from './service';

const route = { tags: ['Categories'], params: idParams };

export function categoryRoutes(api: Api): void {
  api.get(
    '/funds/:id/categories',
    {
      schema: {
        ...route,
        summary: "List a fund's categories",
        querystring: pageQuery,
        response: answers(pageOf(categorySchema)),
      },
    },
    ({ caller, params, query }) => listFundCategories(caller, params.id, query),
  );

  api.post(
    '/funds/:id/categories',
    {
      schema: { ...route, summary: 'Add a category', body: categoryInput, response: creates(categorySchema) },
    },
    async ({ caller, params, body }, reply) =>
      reply.code(201).send(await addCategory(caller, params.id, body)),
  );

  api.patch(
    '/categories/:id',
    {
      schema: {
        ...route,
        summary: 'Rename a category or change its kind',
        body: categoryPatch,
        response: answers(categorySchema),
      },
    },
    ({ caller, params, body }) => editCategory(caller, params.id, body),
  );

  api.delete(
    '/categories/:id',
    {
      schema: {
        ...route,
        summary: 'Delete a category; its entries become uncategorised',
        response: NO_CONTENT,
      },
    },
    async ({ caller, params }, reply) => {
      await removeCategory(caller, params.id);
      return reply.code(204).send();
    },
  );
}
