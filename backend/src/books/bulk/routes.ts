import { bulkRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { changeEntries } from './change';
import { undoChange } from './undo';

export function serveBulkChanges(api: Api): void {
  const on = routesTagged(api, 'Entries');
  on(bulkRoutes.change, ({ caller, params, body }) => changeEntries(caller, params.id, body));
  on(bulkRoutes.undo, ({ caller, params, body }) => undoChange(caller, params.id, body.revision));
}
