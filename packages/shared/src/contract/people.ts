import {
  chargeInput,
  chargePatch,
  chargeSchema,
  duesPlanInput,
  duesPlanPatch,
  duesPlanSchema,
} from '../schemas/dues';
import { idParams, pageOf, pageQuery } from '../schemas/fields';
import {
  mergeInput,
  namedPeopleSchema,
  peopleInput,
  peopleQuery,
  personInput,
  personParams,
  personPatch,
  personSchema,
  todayQuery,
} from '../schemas/person';
import { NO_JSON, type Routes } from './route';

export const peopleRoutes = {
  list: {
    method: 'GET',
    path: '/funds/:id/people',
    summary: "List a fund's people, with what each owes",
    params: idParams,
    query: peopleQuery,
    reply: pageOf(personSchema),
  },
  add: {
    method: 'POST',
    path: '/funds/:id/people',
    summary: 'Add a person, who needs no account',
    params: idParams,
    body: personInput,
    creates: true,
    reply: personSchema,
  },
  addList: {
    method: 'POST',
    path: '/funds/:id/people-lists',
    summary: 'Add those of a list of names whom the fund lacks',
    description: 'Answers the person of each name, new or not, in the order sent.',
    params: idParams,
    body: peopleInput,
    creates: true,
    reply: namedPeopleSchema,
  },
  get: {
    method: 'GET',
    path: '/funds/:id/people/:personId',
    summary: 'Read a person',
    params: personParams,
    query: todayQuery,
    reply: personSchema,
  },
  edit: {
    method: 'PATCH',
    path: '/funds/:id/people/:personId',
    summary: 'Rename or retire a person, or bring them back',
    params: personParams,
    body: personPatch,
    reply: personSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/funds/:id/people/:personId',
    summary: 'Delete a person; one with history is retired instead',
    params: personParams,
    reply: NO_JSON,
  },
  merge: {
    method: 'POST',
    path: '/funds/:id/people/:personId/merge',
    summary: 'Merge a person into another, who is answered',
    params: personParams,
    body: mergeInput,
    reply: personSchema,
  },
} satisfies Routes;

export const duesRoutes = {
  list: {
    method: 'GET',
    path: '/funds/:id/dues',
    summary: "List a fund's dues plans",
    params: idParams,
    query: pageQuery,
    reply: pageOf(duesPlanSchema),
  },
  add: {
    method: 'POST',
    path: '/funds/:id/dues',
    summary: 'Set up dues',
    params: idParams,
    body: duesPlanInput,
    creates: true,
    reply: duesPlanSchema,
  },
  edit: {
    method: 'PATCH',
    path: '/dues/:id',
    summary: 'Change a dues plan or its rates',
    params: idParams,
    body: duesPlanPatch,
    reply: duesPlanSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/dues/:id',
    summary: 'Delete a dues plan with all that it charged; payments stay',
    params: idParams,
    reply: NO_JSON,
  },
} satisfies Routes;

export const chargeRoutes = {
  list: {
    method: 'GET',
    path: '/funds/:id/charges',
    summary: 'List one-off charges and waivers, newest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(chargeSchema),
  },
  add: {
    method: 'POST',
    path: '/funds/:id/charges',
    summary: 'Add a levy, debts brought forward or a waiver',
    params: idParams,
    body: chargeInput,
    creates: true,
    reply: chargeSchema,
  },
  edit: {
    method: 'PATCH',
    path: '/charges/:id',
    summary: 'Change a one-off charge',
    params: idParams,
    body: chargePatch,
    reply: chargeSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/charges/:id',
    summary: 'Delete a one-off charge',
    params: idParams,
    reply: NO_JSON,
  },
} satisfies Routes;
