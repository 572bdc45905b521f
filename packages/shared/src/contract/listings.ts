import { idParams, pageOf } from '../schemas/fields';
import {
  listingInput,
  listingPatch,
  listingQuery,
  listingSchema,
  listingWithNewImageSchema,
} from '../schemas/listing';
import { IMAGE_UPLOAD, NO_JSON, type Routes } from './route';

export const listingRoutes = {
  list: {
    method: 'GET',
    path: '/listings',
    summary: 'List published listings, or your own, the promoted first',
    query: listingQuery,
    reply: pageOf(listingSchema),
  },
  create: {
    method: 'POST',
    path: '/listings',
    summary: 'Create a listing',
    body: listingInput,
    creates: true,
    reply: listingSchema,
  },
  read: {
    method: 'GET',
    path: '/listings/:id',
    summary: 'Read a listing',
    params: idParams,
    reply: listingSchema,
  },
  edit: {
    method: 'PATCH',
    path: '/listings/:id',
    summary: 'Edit, publish or unpublish a listing',
    params: idParams,
    body: listingPatch,
    reply: listingSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/listings/:id',
    summary: 'Delete a listing; its conversations stay',
    params: idParams,
    reply: NO_JSON,
  },
  promote: {
    method: 'POST',
    path: '/listings/:id/promote',
    summary: 'Promote a published listing',
    params: idParams,
    reply: listingSchema,
  },
  report: {
    method: 'POST',
    path: '/listings/:id/reports',
    summary: "Report someone else's listing",
    params: idParams,
    reply: NO_JSON,
  },
  setImage: {
    method: 'POST',
    path: '/listings/:id/image',
    summary: "Set or replace a listing's image",
    params: idParams,
    ...IMAGE_UPLOAD,
    creates: true,
    reply: listingWithNewImageSchema,
  },
  image: {
    method: 'GET',
    path: '/listings/:id/image',
    summary: "Fetch a listing's JPEG",
    params: idParams,
    produces: ['image/jpeg'],
    reply: NO_JSON,
  },
  removeImage: {
    method: 'DELETE',
    path: '/listings/:id/image',
    summary: "Remove a listing's image",
    params: idParams,
    reply: NO_JSON,
  },
} satisfies Routes;
