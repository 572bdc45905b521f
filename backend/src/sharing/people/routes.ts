import { peopleRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { mergePeople } from './merging';
import { getPerson, listPeople } from './reads';
import { addPeopleList, addPerson, editPerson, removePerson } from './writes';

export function servePeople(api: Api): void {
  const on = routesTagged(api, 'People');
  on(peopleRoutes.list, ({ caller, params, query }) => listPeople(caller, params.id, query));
  on(peopleRoutes.add, ({ caller, params, body }) => addPerson(caller, params.id, body.name));
  on(peopleRoutes.addList, ({ caller, params, body }) => addPeopleList(caller, params.id, body.names));
  on(peopleRoutes.get, ({ caller, params, query }) =>
    getPerson(caller, params.id, params.personId, query.today),
  );
  on(peopleRoutes.edit, ({ caller, params, body }) => editPerson(caller, params.id, params.personId, body));
  on(peopleRoutes.remove, ({ caller, params }) => removePerson(caller, params.id, params.personId));
  on(peopleRoutes.merge, ({ caller, params, body }) =>
    mergePeople(caller, params.id, params.personId, body.into),
  );
}
