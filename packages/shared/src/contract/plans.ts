import {
  budgetInput,
  budgetListQuery,
  budgetPatch,
  budgetProposalSchema,
  budgetSchema,
} from '../schemas/budget';
import { entryWriteSchema } from '../schemas/entry';
import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { todayQuery } from '../schemas/person';
import { receiptSchema } from '../schemas/receipt';
import {
  occurrenceInput,
  occurrenceParams,
  scheduleInput,
  schedulePatch,
  scheduleSchema,
  upcomingQuery,
  upcomingSchema,
} from '../schemas/schedule';
import { IMAGE_UPLOAD, NO_JSON, type Routes } from './route';

export const scheduleRoutes = {
  list: {
    method: 'GET',
    path: '/funds/:id/schedules',
    summary: "List a fund's schedules and unpaid bills",
    params: idParams,
    query: pageQuery,
    reply: pageOf(scheduleSchema),
  },
  add: {
    method: 'POST',
    path: '/funds/:id/schedules',
    summary: 'Schedule an entry or a move, or note an unpaid bill',
    params: idParams,
    body: scheduleInput,
    creates: true,
    reply: scheduleSchema,
  },
  edit: {
    method: 'PATCH',
    path: '/schedules/:id',
    summary: 'Change, pause or end a schedule, from today on',
    description: 'Whoever changes more than `paused` or `endsOn` becomes its author.',
    params: idParams,
    body: schedulePatch,
    reply: scheduleSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/schedules/:id',
    summary: 'Delete a schedule with all that waits. Its entries stay',
    params: idParams,
    reply: NO_JSON,
  },
  attach: {
    method: 'POST',
    path: '/schedules/:id/receipts',
    summary: 'Attach an invoice to a bill',
    params: idParams,
    ...IMAGE_UPLOAD,
    creates: true,
    reply: receiptSchema,
  },
} satisfies Routes;

export const occurrenceRoutes = {
  list: {
    method: 'GET',
    path: '/funds/:id/upcoming',
    summary: 'List the occurrences that are neither recorded nor skipped, oldest first',
    params: idParams,
    query: upcomingQuery,
    reply: pageOf(upcomingSchema),
  },
  record: {
    method: 'POST',
    path: '/schedules/:id/occurrences/:date',
    summary: 'Record an occurrence, with any changed fields',
    description: 'One that is already recorded or skipped answers 409 `taken`, with `occurrence`.',
    params: occurrenceParams,
    body: occurrenceInput,
    creates: true,
    reply: entryWriteSchema,
  },
  skip: {
    method: 'DELETE',
    path: '/schedules/:id/occurrences/:date',
    summary: 'Skip an occurrence',
    params: occurrenceParams,
    reply: NO_JSON,
  },
  restore: {
    method: 'POST',
    path: '/schedules/:id/occurrences/:date/restore',
    summary: 'Let a skipped occurrence wait again',
    params: occurrenceParams,
    reply: NO_JSON,
  },
} satisfies Routes;

export const budgetRoutes = {
  list: {
    method: 'GET',
    path: '/funds/:id/budgets',
    summary: "List a fund's budgets and targets, each for the period that holds today",
    params: idParams,
    query: budgetListQuery,
    reply: pageOf(budgetSchema),
  },
  proposals: {
    method: 'GET',
    path: '/funds/:id/budget-proposals',
    summary: 'Propose budgets from the twelve months before this one',
    params: idParams,
    query: budgetListQuery,
    reply: pageOf(budgetProposalSchema),
  },
  add: {
    method: 'POST',
    path: '/funds/:id/budgets',
    summary: 'Set a budget, or on income a target',
    params: idParams,
    query: todayQuery,
    body: budgetInput,
    creates: true,
    reply: budgetSchema,
  },
  edit: {
    method: 'PATCH',
    path: '/budgets/:id',
    summary: 'Change a budget. A new amount holds from the present period on',
    params: idParams,
    query: todayQuery,
    body: budgetPatch,
    reply: budgetSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/budgets/:id',
    summary: 'Delete a budget',
    params: idParams,
    reply: NO_JSON,
  },
} satisfies Routes;
