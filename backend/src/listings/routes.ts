import {
  idParams,
  listingInput,
  listingPatch,
  listingQuery,
  listingSchema,
  listingWithNewImageSchema,
  pageOf,
} from '@fundbook/shared';
import { NO_CONTENT, answers, creates, type Api } from '../common/http/api';
import { IMAGE_UPLOAD, readUpload, sendJpeg } from '../common/http/image-transfer';
import { loadListingImage, removeListingImage, setListingImage } from './images';
import { getListing, listListings } from './reads';
import { reportListing } from './review';
import { createListing, editListing, promoteListing } from './writes';

const tags = ['Listings'];
const one = { tags, params: idParams };
const answersOne = { ...one, response: answers(listingSchema) };

export function listingRoutes(api: Api): void {
  api.get(
    '/listings',
    {
      schema: {
        tags,
        summary: 'List published listings, or your own, the promoted first',
        querystring: listingQuery,
        response: answers(pageOf(listingSchema)),
      },
    },
    ({ caller, query }) => listListings(caller, query),
  );

  api.post(
    '/listings',
    { schema: { tags, summary: 'Create a listing', body: listingInput, response: creates(listingSchema) } },
    async ({ caller, body }, reply) => reply.code(201).send(await createListing(caller, body)),
  );

  api.get('/listings/:id', { schema: { ...answersOne, summary: 'Read a listing' } }, ({ caller, params }) =>
    getListing(caller, params.id),
  );

  api.patch(
    '/listings/:id',
    { schema: { ...answersOne, summary: 'Edit, publish or unpublish a listing', body: listingPatch } },
    ({ caller, params, body }) => editListing(caller, params.id, body),
  );

  api.post(
    '/listings/:id/promote',
    { schema: { ...answersOne, summary: 'Promote a published listing' } },
    ({ caller, params }) => promoteListing(caller, params.id),
  );

  api.post(
    '/listings/:id/reports',
    { schema: { ...one, summary: "Report someone else's listing", response: NO_CONTENT } },
    async ({ caller, params }, reply) => {
      await reportListing(caller, params.id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/listings/:id/image',
    {
      schema: {
        ...one,
        ...IMAGE_UPLOAD,
        summary: "Set or replace a listing's image",
        response: creates(listingWithNewImageSchema),
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(await setListingImage(request.caller, request.params.id, () => readUpload(request))),
  );

  api.get(
    '/listings/:id/image',
    { schema: { ...one, summary: "Fetch a listing's JPEG", produces: ['image/jpeg'] } },
    async ({ caller, params }, reply) => sendJpeg(reply, await loadListingImage(caller, params.id)),
  );

  api.delete(
    '/listings/:id/image',
    { schema: { ...one, summary: "Remove a listing's image", response: NO_CONTENT } },
    async ({ caller, params }, reply) => {
      await removeListingImage(caller, params.id);
      return reply.code(204).send();
    },
  );
}
