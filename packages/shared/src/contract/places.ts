import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { moveInput, moveSchema } from '../schemas/move';
import { placeInput, placeParams, placePatch, placeSchema } from '../schemas/place';
import { reconciliationInput, reconciliationQuery, reconciliationSchema } from '../schemas/reconciliation';
import { NO_JSON, type Routes } from './route';

export const placeRoutes = {
  list: {
    method: 'GET',
    path: '/funds/:id/places',
    summary: "List a fund's places with their balances",
    description: 'The first place comes first. Pockets come last, unless they are zero.',
    params: idParams,
    query: pageQuery,
    reply: pageOf(placeSchema),
  },
  add: {
    method: 'POST',
    path: '/funds/:id/places',
    summary: 'Add a place',
    params: idParams,
    body: placeInput,
    creates: true,
    reply: placeSchema,
  },
  edit: {
    method: 'PATCH',
    path: '/funds/:id/places/:placeId',
    summary: 'Rename a place, retire it or bring it back',
    params: placeParams,
    body: placePatch,
    reply: placeSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/funds/:id/places/:placeId',
    summary: 'Delete a place, or retire it if it has had entries',
    params: placeParams,
    reply: NO_JSON,
  },
} satisfies Routes;

export const moveRoutes = {
  create: {
    method: 'POST',
    path: '/moves',
    summary: 'Move money between two places or two funds',
    description: 'It makes two linked entries. Editing, deleting or restoring either one does both.',
    keyed: true,
    body: moveInput,
    creates: true,
    reply: moveSchema,
  },
} satisfies Routes;

export const reconciliationRoutes = {
  list: {
    method: 'GET',
    path: '/funds/:id/reconciliations',
    summary: "List a fund's reconciliations, latest first",
    params: idParams,
    query: reconciliationQuery,
    reply: pageOf(reconciliationSchema),
  },
  add: {
    method: 'POST',
    path: '/funds/:id/reconciliations',
    summary: 'Reconcile a place with a statement',
    description: 'The balance last reconciled and these entries must add up to `balance`.',
    params: idParams,
    body: reconciliationInput,
    creates: true,
    reply: reconciliationSchema,
  },
  undo: {
    method: 'DELETE',
    path: '/reconciliations/:id',
    summary: "Undo a place's latest reconciliation",
    params: idParams,
    reply: NO_JSON,
  },
} satisfies Routes;
