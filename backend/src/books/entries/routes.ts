import { entryRoutes } from '@fundbook/shared';
import { markingRepeat, routesTagged, type Api } from '../../common/http/api';
import { getEntry, listEntries, listPastNames } from './reads';
import { totalEntries } from './totals';
import { createEntry, deleteEntry, editEntry, restoreEntry } from './writes';

export function serveEntries(api: Api): void {
  const on = routesTagged(api, 'Entries');
  on(entryRoutes.list, ({ caller, params, query }) => listEntries(caller, params.id, query));
  on(entryRoutes.totals, ({ caller, params, query }) => totalEntries(caller, params.id, query));
  on(entryRoutes.beneficiaries, ({ caller, params, query }) =>
    listPastNames(caller, params.id, 'beneficiary', query),
  );
  on(entryRoutes.products, ({ caller, params, query }) => listPastNames(caller, params.id, 'product', query));
  on(entryRoutes.read, ({ caller, params }) => getEntry(caller, params.id));
  on(entryRoutes.create, async ({ caller, params, body, headers }, reply) =>
    markingRepeat(reply, await createEntry(caller, params.id, body, headers['idempotency-key'])),
  );
  on(entryRoutes.edit, ({ caller, params, query, body, headers }) =>
    editEntry(caller, params.id, { ...query, ...body }, headers['idempotency-key']),
  );
  on(entryRoutes.remove, ({ caller, params, query, headers }) =>
    deleteEntry(caller, params.id, query, headers['idempotency-key']),
  );
  on(entryRoutes.restore, ({ caller, params, query, body, headers }) =>
    restoreEntry(caller, params.id, { ...query, ...body }, headers['idempotency-key']),
  );
}
