import { FILE_TYPES } from '../files';
import { entryFilterQuery } from '../schemas/entry';
import { idParams } from '../schemas/fields';
import { todayQuery } from '../schemas/person';
import {
  fundsReportQuery,
  fundsReportSchema,
  reportQuery,
  reportSchema,
  sheetStyleQuery,
} from '../schemas/report';
import { NO_JSON, type Routes } from './route';

const SHEETS = [FILE_TYPES.csv, FILE_TYPES.xlsx];

export const reportRoutes = {
  ofFund: {
    method: 'GET',
    path: '/funds/:id/reports',
    summary: 'Add up a fund by group',
    params: idParams,
    description: 'With `format=csv` or `xlsx` the answer is a file of all rows, and then their total.',
    query: reportQuery,
    produces: SHEETS,
    reply: reportSchema,
  },
  ofAllFunds: {
    method: 'GET',
    path: '/reports',
    summary: 'Add up each of your funds, by currency',
    description: 'Archived funds too. With `format=csv` or `xlsx` the answer is a file.',
    query: fundsReportQuery,
    produces: SHEETS,
    reply: fundsReportSchema,
  },
  exportEntries: {
    method: 'GET',
    path: '/funds/:id/export',
    summary: "Export a fund's entries as CSV or a workbook",
    params: idParams,
    description: 'Oldest first. Expenses are negative, so the amounts add up to the net.',
    query: entryFilterQuery.safeExtend(sheetStyleQuery.shape),
    produces: SHEETS,
    reply: NO_JSON,
  },
  exportArrears: {
    method: 'GET',
    path: '/funds/:id/arrears',
    summary: 'Export who owes what as CSV or a workbook',
    params: idParams,
    description: 'Everyone who was charged or has paid, those who owe most first. The last row is the total.',
    query: todayQuery.extend(sheetStyleQuery.shape),
    produces: SHEETS,
    reply: NO_JSON,
  },
  exportArchive: {
    method: 'GET',
    path: '/funds/:id/archive',
    summary: "Export a fund's books and receipts as one ZIP file",
    params: idParams,
    query: todayQuery.extend(sheetStyleQuery.omit({ format: true }).shape),
    produces: [FILE_TYPES.zip],
    reply: NO_JSON,
  },
} satisfies Routes;
