import { occurrenceRoutes, scheduleRoutes } from '@fundbook/shared';
import { markingRepeat, routesTagged, type Api } from '../../common/http/api';
import { changeSkip, recordOccurrence } from './occurrences';
import { listSchedules, listUpcoming } from './reads';
import { addSchedule, editSchedule, removeSchedule } from './writes';

const keyIn = ({ id, date }: { id: string; date: string }) => ({ scheduleId: id, date });

export function serveSchedules(api: Api): void {
  const on = routesTagged(api, 'Schedules');
  on(scheduleRoutes.list, ({ caller, params, query }) => listSchedules(caller, params.id, query));
  on(scheduleRoutes.add, ({ caller, params, body }) => addSchedule(caller, params.id, body));
  on(scheduleRoutes.edit, ({ caller, params, body }) => editSchedule(caller, params.id, body));
  on(scheduleRoutes.remove, ({ caller, params }) => removeSchedule(caller, params.id));
  on(occurrenceRoutes.list, ({ caller, params, query }) => listUpcoming(caller, params.id, query));
  on(occurrenceRoutes.record, async ({ caller, params, body, headers }, reply) =>
    markingRepeat(reply, await recordOccurrence(caller, keyIn(params), body, headers['idempotency-key'])),
  );
  on(occurrenceRoutes.skip, ({ caller, params }) => changeSkip(caller, keyIn(params), 'occurrence_skipped'));
  on(occurrenceRoutes.restore, ({ caller, params }) =>
    changeSkip(caller, keyIn(params), 'occurrence_restored'),
  );
}
