import { dashboardQuery, dashboardSchema } from '../schemas/dashboard';
import { type Routes } from './route';

export const dashboardRoutes = {
  read: {
    method: 'GET',
    path: '/dashboard',
    summary: 'Read the totals of all your funds',
    query: dashboardQuery,
    reply: dashboardSchema,
  },
} satisfies Routes;
