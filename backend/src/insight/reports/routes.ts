import { FILE_TYPES, msg, reportRoutes } from '@fundbook/shared';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../../common/errors';
import { routesTagged, type Api } from '../../common/http/api';
import { exportArchive, type PartsReader } from './archive/archive';
import { exportArrears } from './arrears';
import { exportEntries } from './export';
import type { Download } from './files/sheet';
import { createExportLine, type Turn } from './files/turns';
import { exportFundsReport, exportReport } from './report-files';
import { getFundsReport, getReport } from './service';

/** A reader who takes nothing for this long is dropped, which frees the export's file. */
const STALLED_MS = 60_000;

function send(reply: FastifyReply, { name, ending, body, size }: Download) {
  const fullName = `${name}.${ending}`;
  const plainName = fullName.replace(/[^\w.-]/g, '_');
  reply.raw.setTimeout(STALLED_MS);
  if (size !== undefined) reply.header('content-length', size);
  return reply
    .type(ending === 'csv' ? `${FILE_TYPES.csv}; charset=utf-8` : FILE_TYPES[ending])
    .header(
      'content-disposition',
      `attachment; filename="${plainName}"; filename*=UTF-8''${encodeURIComponent(fullName)}`,
    )
    .send(body);
}

export function serveReports(api: Api, readParts: PartsReader): void {
  const on = routesTagged(api, 'Reports');
  const inLine = createExportLine();
  const turnOf = (reply: FastifyReply): Turn => ({
    inLine,
    requireWanted() {
      if (reply.raw.destroyed) throw new Refusal('invalid', msg('The download was cancelled.'));
    },
  });

  on(reportRoutes.ofFund, async ({ caller, params, query: { format = 'json', ...query } }, reply) =>
    format === 'json'
      ? getReport(caller, params.id, query)
      : send(reply, await exportReport(caller, params.id, { ...query, format })),
  );
  on(reportRoutes.ofAllFunds, async ({ caller, query: { format = 'json', ...query } }, reply) =>
    format === 'json'
      ? { currencies: await getFundsReport(caller, query) }
      : send(reply, await exportFundsReport(caller, { ...query, format })),
  );
  on(reportRoutes.exportArrears, async ({ caller, params, query }, reply) =>
    send(reply, await exportArrears(caller, params.id, query)),
  );
  on(reportRoutes.exportEntries, async ({ caller, params, query }, reply) =>
    send(reply, await exportEntries(caller, params.id, query, turnOf(reply))),
  );
  on(reportRoutes.exportArchive, async ({ caller, params, query }, reply) =>
    send(reply, await exportArchive(caller, params.id, query, { ...turnOf(reply), readParts })),
  );
}
