import { moveRoutes, placeRoutes, reconciliationRoutes } from '@fundbook/shared';
import { markingRepeat, routesTagged, type Api } from '../../common/http/api';
import { createMove } from '../entries/writes';
import { listReconciliations, reconcile, undoReconciliation } from './reconciling';
import { addPlace, editPlace, listPlaces, removePlace } from './service';

export function servePlaces(api: Api): void {
  const on = routesTagged(api, 'Places');
  on(placeRoutes.list, ({ caller, params, query }) => listPlaces(caller, params.id, query));
  on(placeRoutes.add, ({ caller, params, body }) => addPlace(caller, params.id, body));
  on(placeRoutes.edit, ({ caller, params, body }) => editPlace(caller, params.id, params.placeId, body));
  on(placeRoutes.remove, ({ caller, params }) => removePlace(caller, params.id, params.placeId));
  on(moveRoutes.create, async ({ caller, body, headers }, reply) =>
    markingRepeat(reply, await createMove(caller, body, headers['idempotency-key'])),
  );
  on(reconciliationRoutes.list, ({ caller, params, query }) => listReconciliations(caller, params.id, query));
  on(reconciliationRoutes.add, ({ caller, params, body }) => reconcile(caller, params.id, body));
  on(reconciliationRoutes.undo, ({ caller, params }) => undoReconciliation(caller, params.id));
}
