import { idParams } from '../schemas/fields';
import { todayQuery } from '../schemas/person';
import { settlementInput, settlementSchema } from '../schemas/settlement';
import type { Routes } from './route';

export const settlementRoutes = {
  propose: {
    method: 'GET',
    path: '/funds/:id/settlement',
    summary: 'Propose payments that settle everyone',
    description: "It nets each person's arrears against their pocket. Credit is left alone.",
    params: idParams,
    query: todayQuery,
    reply: settlementSchema,
  },
  record: {
    method: 'POST',
    path: '/funds/:id/settlement',
    summary: 'Record some or all of those payments',
    description: 'They become dues income and moves. A payment for more than is owed is refused.',
    params: idParams,
    body: settlementInput,
    creates: true,
    reply: settlementSchema,
  },
} satisfies Routes;
