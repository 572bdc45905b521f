import * as z from 'zod';
import { idParams, pageOf } from '../schemas/fields';
import { todayQuery } from '../schemas/person';
import {
  linkInput,
  linkPageQuery,
  linkSchema,
  linksQuery,
  posterQuery,
  statementQuery,
} from '../schemas/statement';
import { NO_JSON, type Routes } from './route';

const HTML = { produces: ['text/html'], reply: NO_JSON };

export const statementRoutes = {
  statement: {
    method: 'GET',
    path: '/funds/:id/statement',
    summary: 'Get the statement of a fund or of a person, as a page to print',
    params: idParams,
    query: statementQuery,
    ...HTML,
  },
  slip: {
    method: 'GET',
    path: '/entries/:id/slip',
    summary: 'Get the payment slip of an income, as a page to print',
    description: "Its number is the entry's `position`.",
    params: idParams,
    query: todayQuery,
    ...HTML,
  },
} satisfies Routes;

export const linkRoutes = {
  list: {
    method: 'GET',
    path: '/funds/:id/links',
    summary: 'List the links, newest first',
    params: idParams,
    query: linksQuery,
    reply: pageOf(linkSchema),
  },
  create: {
    method: 'POST',
    path: '/funds/:id/links',
    summary: "Make a link to the fund's summary, or to one person's statement",
    params: idParams,
    // Fastify passes null for a request with no body.
    body: z.preprocess((body: z.input<typeof linkInput>) => body ?? {}, linkInput),
    creates: true,
    reply: linkSchema,
  },
  poster: {
    method: 'GET',
    path: '/links/:id/poster',
    summary: "Get a link's QR code, as a page to print",
    params: idParams,
    query: posterQuery,
    ...HTML,
  },
  revoke: {
    method: 'DELETE',
    path: '/links/:id',
    summary: 'Revoke a link',
    params: idParams,
    reply: NO_JSON,
  },
  page: {
    method: 'GET',
    path: '/view/:secret',
    summary: "Read a link's page",
    description: 'To a browser, a refusal is a page too.',
    params: z.object({ secret: z.string() }),
    query: linkPageQuery,
    open: true,
    ...HTML,
  },
} satisfies Routes;
