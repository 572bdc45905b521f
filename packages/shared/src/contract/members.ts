import { idParams, pageOf, pageQuery } from '../schemas/fields';
import { fundSchema } from '../schemas/fund';
import {
  candidateSchema,
  inviteInput,
  inviteParams,
  invitePreviewSchema,
  inviteSchema,
  memberInput,
  memberListQuery,
  memberParams,
  memberSchema,
  roleInput,
  transferInput,
  transferOutlookSchema,
} from '../schemas/member';
import { NO_JSON, type Routes } from './route';

export const memberRoutes = {
  list: {
    method: 'GET',
    path: '/funds/:id/members',
    summary: 'List members, or former members',
    params: idParams,
    query: memberListQuery,
    reply: pageOf(memberSchema),
  },
  candidates: {
    method: 'GET',
    path: '/funds/:id/candidates',
    summary: 'List the people whom you could add',
    params: idParams,
    query: pageQuery,
    reply: pageOf(candidateSchema),
  },
  add: {
    method: 'POST',
    path: '/funds/:id/members',
    summary: 'Add someone from another fund that you share',
    params: idParams,
    body: memberInput,
    creates: true,
    reply: memberSchema,
  },
  changeRole: {
    method: 'PATCH',
    path: '/funds/:id/members/:userId',
    summary: "Change a member's role",
    params: memberParams,
    body: roleInput,
    reply: memberSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/funds/:id/members/:userId',
    summary: 'Remove a member, or leave',
    params: memberParams,
    reply: NO_JSON,
  },
  previewTransfer: {
    method: 'GET',
    path: '/funds/:id/members/:userId/transfer',
    summary: "Learn which of a member's plan limits a transfer would meet",
    params: memberParams,
    reply: transferOutlookSchema,
  },
  transfer: {
    method: 'POST',
    path: '/funds/:id/transfer',
    summary: 'Transfer ownership, and revoke the open invites',
    params: idParams,
    body: transferInput,
    keyed: true,
    reply: fundSchema,
  },
} satisfies Routes;

export const inviteRoutes = {
  list: {
    method: 'GET',
    path: '/funds/:id/invites',
    summary: 'List the open invites',
    params: idParams,
    query: pageQuery,
    reply: pageOf(inviteSchema),
  },
  create: {
    method: 'POST',
    path: '/funds/:id/invites',
    summary: 'Create an invite',
    params: idParams,
    body: inviteInput,
    creates: true,
    reply: inviteSchema,
  },
  preview: {
    method: 'GET',
    path: '/invites/:code',
    summary: 'Preview an invite',
    params: inviteParams,
    reply: invitePreviewSchema,
  },
  revoke: {
    method: 'DELETE',
    path: '/invites/:code',
    summary: 'Revoke an invite',
    params: inviteParams,
    reply: NO_JSON,
  },
  join: {
    method: 'POST',
    path: '/invites/:code/join',
    summary: 'Join a fund',
    params: inviteParams,
    reply: fundSchema,
  },
} satisfies Routes;
