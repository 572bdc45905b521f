import { fundInput, fundPatch, fundSchema, idParams, pageOf, pageQuery } from '@fundbook/shared';
import { NO_CONTENT, answers, creates, type Api } from '../common/http/api';
import { createFund, deleteFund, editFund, getFund, listFunds } from './service';

const tags = ['Funds'];

export function fundRoutes(api: Api): void {
  api.get(
    '/funds',
    {
      schema: {
        tags,
        summary: 'List your funds',
        querystring: pageQuery,
        response: answers(pageOf(fundSchema)),
      },
    },
    ({ caller, query }) => listFunds(caller, query),
  );

  api.post(
    '/funds',
    { schema: { tags, summary: 'Create a fund', body: fundInput, response: creates(fundSchema) } },
    async ({ caller, body }, reply) => reply.code(201).send(await createFund(caller, body)),
  );

  api.get(
    '/funds/:id',
    { schema: { tags, summary: 'Read a fund', params: idParams, response: answers(fundSchema) } },
    ({ caller, params }) => getFund(caller, params.id),
  );

  api.patch(
    '/funds/:id',
    {
      schema: {
        tags,
        summary: 'Edit, archive or unarchive a fund',
        params: idParams,
        body: fundPatch,
        response: answers(fundSchema),
      },
    },
    ({ caller, params, body }) => editFund(caller, params.id, body),
  );

  api.delete(
    '/funds/:id',
    {
      schema: {
        tags,
        summary: 'Delete a fund that has no other members',
        params: idParams,
        response: NO_CONTENT,
      },
    },
    async ({ caller, params }, reply) => {
      await deleteFund(caller, params.id);
      return reply.code(204).send();
    },
  );
}
