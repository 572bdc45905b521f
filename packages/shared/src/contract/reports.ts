import { entryFilterQuery } from '../schemas/entry';
import { idParams } from '../schemas/fields';
import { todayQuery } from '../schemas/person';
import { reportQuery, reportSchema } from '../schemas/report';
import { NO_JSON, type Routes } from './route';

export const reportRoutes = {
  ofFund: {
    method: 'GET',
    path: '/funds/:id/reports',
    summary: 'Add up a fund by group',
    params: idParams,
    description: 'With `format=csv` the answer is a CSV file whose last row is the total.',
    query: reportQuery,
    produces: ['text/csv'],
    reply: reportSchema,
  },
  exportEntries: {
    method: 'GET',
    path: '/funds/:id/export',
    summary: "Export a fund's entries as CSV",
    params: idParams,
    description: 'Oldest first. Expenses are negative, so the amounts add up to the net.',
    query: entryFilterQuery,
    produces: ['text/csv'],
    reply: NO_JSON,
  },
  exportArrears: {
    method: 'GET',
    path: '/funds/:id/arrears',
    summary: 'Export who owes what as CSV',
    params: idParams,
    description: 'Everyone who was charged or has paid, those who owe most first. The last row is the total.',
    query: todayQuery,
    produces: ['text/csv'],
    reply: NO_JSON,
  },
} satisfies Routes;
