import { reportRoutes } from '@fundbook/shared';
import type { FastifyReply } from 'fastify';
import { routesTagged, type Api } from '../../common/http/api';
import type { CsvFile } from './csv';
import { createExporter } from './export';
import { getReport, getReportCsv } from './service';
import { exportArrears } from './arrears';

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

export function serveReports(api: Api): void {
  const on = routesTagged(api, 'Reports');
  const exportEntries = createExporter();
  on(reportRoutes.ofFund, async ({ caller, params, query: { format, ...query } }, reply) =>
    format === 'csv'
      ? sendCsv(reply, await getReportCsv(caller, params.id, query))
      : getReport(caller, params.id, query),
  );
  on(reportRoutes.exportArrears, async ({ caller, params, query }, reply) =>
    sendCsv(reply, await exportArrears(caller, params.id, query.today)),
  );
  on(reportRoutes.exportEntries, async ({ caller, params, query }, reply) =>
    sendCsv(reply, await exportEntries(caller, params.id, query, () => !reply.raw.destroyed)),
  );
}
