import { idParams, pageOf, pageQuery } from '../schemas/fields';
import {
  importRowSchema,
  importRowsQuery,
  importSchema,
  importSummarySchema,
  readingPatch,
} from '../schemas/import';
import { NO_JSON, type Routes } from './route';

export const importRoutes = {
  list: {
    method: 'GET',
    path: '/funds/:id/imports',
    summary: "List a fund's imports and your own previews, newest first",
    params: idParams,
    query: pageQuery,
    reply: pageOf(importSummarySchema),
  },
  preview: {
    method: 'POST',
    path: '/funds/:id/imports',
    summary: 'Read a file into a preview',
    description: 'Send a CSV, TSV, XLSX or OFX file of at most 20 MB as the multipart field `file`.',
    params: idParams,
    upload: true,
    creates: true,
    reply: importSchema,
  },
  get: {
    method: 'GET',
    path: '/imports/:id',
    summary: 'Read an import',
    params: idParams,
    reply: importSchema,
  },
  reread: {
    method: 'PATCH',
    path: '/imports/:id',
    summary: 'Change how the file is read, or answer a question',
    params: idParams,
    body: readingPatch,
    reply: importSchema,
  },
  discard: {
    method: 'DELETE',
    path: '/imports/:id',
    summary: 'Discard a preview',
    params: idParams,
    reply: NO_JSON,
  },
  rows: {
    method: 'GET',
    path: '/imports/:id/rows',
    summary: "List the file's rows, as they are read",
    params: idParams,
    query: importRowsQuery,
    reply: pageOf(importRowSchema),
  },
  commit: {
    method: 'POST',
    path: '/imports/:id/commit',
    summary: 'Add the previewed entries',
    params: idParams,
    reply: importSchema,
  },
  undo: {
    method: 'POST',
    path: '/imports/:id/undo',
    summary: "Delete an import's entries",
    params: idParams,
    reply: importSchema,
  },
} satisfies Routes;
