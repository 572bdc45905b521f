import { entryFilterQuery, idParams, reportQuery, reportSchema } from '@fundbook/shared';
import type { FastifyReply } from 'fastify';
import { answers, type Api } from '../common/http/api';
import type { CsvFile } from './csv';
import { createExporter } from './export';
import { getReport, getReportCsv } from './service';

const route = { tags: ['Reports'], params: idParams };

/** A reader who takes nothing for this long is dropped, which frees the export's file. */
const STALLED_MS = 60_000;

function sendCsv(reply: FastifyReply, { name, body, size }: CsvFile) {
  const plainName = name.replace(/[^\w.-]/g, '_');
  reply.raw.setTimeout(STALLED_MS);
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-length', size)
    .header(
      'content-disposition',
      `attachment; filename="${plainName}"; filename*=UTF-8''${encodeURIComponent(name)}`,
    )
    .send(body);
}

export function reportRoutes(api: Api): void {
  const exportEntries = createExporter();

  api.get(
    '/funds/:id/reports',
    {
      schema: {
        ...route,
        summary: 'Add up a fund by group',
        description: 'With `format=csv` the answer is a CSV file whose last row is the total.',
        querystring: reportQuery,
        response: answers(reportSchema),
      },
    },
    async ({ caller, params, query: { format, ...query } }, reply) =>
      format === 'csv'
        ? sendCsv(reply, await getReportCsv(caller, params.id, query))
        : getReport(caller, params.id, query),
  );

  api.get(
    '/funds/:id/export',
    {
      exposeHeadRoute: false,
      schema: {
        ...route,
        summary: "Export a fund's entries as CSV",
        description: 'Oldest first. Expenses are negative, so the amounts add up to the net.',
        querystring: entryFilterQuery,
        produces: ['text/csv'],
      },
    },
    async ({ caller, params, query }, reply) =>
      sendCsv(reply, await exportEntries(caller, params.id, query, () => !reply.raw.destroyed)),
  );
}
