import { FILE_TOO_LARGE, IMPORT_LIMITS, importRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { readFileUpload } from '../../common/http/uploads';
import type { Services } from '../../common/services';
import { commitImport, undoImport } from './commits';
import { changeReading, discardPreview, previewFile } from './previews';
import { getImport, listImportRows, listImports } from './reads';
import { keepSweeping } from './storage/sweep';

const UPLOAD = { bytes: IMPORT_LIMITS.bytes, whenOver: FILE_TOO_LARGE };

export function serveImports(api: Api, services: Services): void {
  api.addHook('onClose', keepSweeping(services));
  const on = routesTagged(api, 'Imports');
  on(importRoutes.list, ({ caller, params, query }) => listImports(caller, params.id, query));
  on(importRoutes.preview, (request) =>
    previewFile(request.caller, request.params.id, () => readFileUpload(request, UPLOAD)),
  );
  on(importRoutes.get, ({ caller, params }) => getImport(caller, params.id));
  on(importRoutes.reread, ({ caller, params, body }) => changeReading(caller, params.id, body));
  on(importRoutes.discard, ({ caller, params }) => discardPreview(caller, params.id));
  on(importRoutes.rows, ({ caller, params, query }) => listImportRows(caller, params.id, query));
  on(importRoutes.commit, ({ caller, params }) => commitImport(caller, params.id));
  on(importRoutes.undo, ({ caller, params }) => undoImport(caller, params.id));
}
