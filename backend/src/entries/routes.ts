import {
  beneficiaryQuery,
  beneficiarySchema,
  entryChangesQuery,
  entryChangesSchema,
  entryFilterQuery,
  entryInput,
  entryListQuery,
  entryPageSchema,
  entryPatch,
  entryAsOfSchema,
  entryTotalsSchema,
  entryVersionInput,
  entryVersionQuery,
  entryWriteSchema,
  idParams,
  idempotencyHeaders,
  pageOf,
} from '@fundbook/shared';
import { answers, creates, type Api } from '../common/http/api';
import { getEntry, listBeneficiaries, listEntries, listEntryChanges, totalEntries } from './reads';
import { createEntry, deleteEntry, editEntry, restoreEntry } from './writes';

const read = { tags: ['Entries'], params: idParams };
const write = { ...read, headers: idempotencyHeaders, response: answers(entryWriteSchema) };

export function entryRoutes(api: Api): void {
  api.get(
    '/funds/:id/entries',
    {
      schema: {
        ...read,
        summary: 'List entries, newest first',
        querystring: entryListQuery,
        response: answers(entryPageSchema),
      },
    },
    ({ caller, params, query }) => listEntries(caller, params.id, query),
  );

  api.get(
    '/funds/:id/entry-changes',
    {
      schema: {
        ...read,
        summary: 'List the entries touched since a revision',
        querystring: entryChangesQuery,
        response: answers(entryChangesSchema),
      },
    },
    ({ caller, params, query }) => listEntryChanges(caller, params.id, query.since),
  );

  api.get(
    '/funds/:id/totals',
    {
      schema: {
        ...read,
        summary: 'Add up the entries that match',
        querystring: entryFilterQuery,
        response: answers(entryTotalsSchema),
      },
    },
    ({ caller, params, query }) => totalEntries(caller, params.id, query),
  );

  api.get(
    '/funds/:id/beneficiaries',
    {
      schema: {
        ...read,
        summary: 'List past beneficiaries',
        querystring: beneficiaryQuery,
        response: answers(pageOf(beneficiarySchema)),
      },
    },
    ({ caller, params, query }) => listBeneficiaries(caller, params.id, query),
  );

  api.get(
    '/entries/:id',
    { schema: { ...read, summary: 'Read an entry', response: answers(entryAsOfSchema) } },
    ({ caller, params }) => getEntry(caller, params.id),
  );

  api.post(
    '/funds/:id/entries',
    {
      schema: {
        ...write,
        summary: 'Add an entry',
        body: entryInput,
        response: { ...write.response, ...creates(entryWriteSchema) },
      },
    },
    async ({ caller, params, body, headers }, reply) => {
      const written = await createEntry(caller, params.id, body, headers['idempotency-key']);
      return reply.code(written.isRepeat ? 200 : 201).send(written);
    },
  );

  api.patch(
    '/entries/:id',
    { schema: { ...write, summary: 'Edit an entry', body: entryPatch } },
    ({ caller, params, body, headers }) => editEntry(caller, params.id, body, headers['idempotency-key']),
  );

  api.delete(
    '/entries/:id',
    { schema: { ...write, summary: 'Delete an entry; it can be restored', querystring: entryVersionQuery } },
    ({ caller, params, query, headers }) =>
      deleteEntry(caller, params.id, query.version, headers['idempotency-key']),
  );

  api.post(
    '/entries/:id/restore',
    { schema: { ...write, summary: 'Restore a deleted entry', body: entryVersionInput } },
    ({ caller, params, body, headers }) =>
      restoreEntry(caller, params.id, body.version, headers['idempotency-key']),
  );
}
