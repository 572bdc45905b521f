import { bulkInput, bulkResultSchema, undoInput } from '../schemas/bulk';
import { idParams } from '../schemas/fields';
import type { Routes } from './route';

export const bulkRoutes = {
  change: {
    method: 'POST',
    path: '/funds/:id/bulk-changes',
    summary: 'Edit, delete or restore up to 1,000 entries together',
    description: 'All change or none. A refusal has the `entryId` of the first entry that cannot.',
    params: idParams,
    body: bulkInput,
    keyed: true,
    reply: bulkResultSchema,
  },
  undo: {
    method: 'POST',
    path: '/funds/:id/undo',
    summary: 'Undo a change to many entries, or a settlement',
    description: 'What someone has changed again since is left as it is.',
    params: idParams,
    body: undoInput,
    keyed: true,
    reply: bulkResultSchema,
  },
} satisfies Routes;
