import { healthSchema } from '../schemas/health';
import { type Routes } from './route';

export const serverRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server answers',
    open: true,
    reply: healthSchema,
  },
} satisfies Routes;
