import {
  candidateSchema,
  fundSchema,
  idParams,
  inviteParams,
  invitePreviewSchema,
  inviteSchema,
  memberInput,
  memberListQuery,
  memberParams,
  memberSchema,
  pageOf,
  pageQuery,
  roleInput,
  transferInput,
} from '@fundbook/shared';
import { NO_CONTENT, answers, creates, type Api } from '../common/http/api';
import { createInvite, joinFund, listInvites, previewInvite, revokeInvite } from './invites';
import {
  addMember,
  changeRole,
  listCandidates,
  listMembers,
  removeMember,
  transferOwnership,
} from './service';

export function memberRoutes(api: Api): void {
  const ofFund = { tags: ['Members'], params: idParams };
  const ofMember = { ...ofFund, params: memberParams };

  api.get(
    '/funds/:id/members',
    {
      schema: {
        ...ofFund,
        summary: 'List members, or former members',
        querystring: memberListQuery,
        response: answers(pageOf(memberSchema)),
      },
    },
    ({ caller, params, query }) => listMembers(caller, params.id, query),
  );

  api.get(
    '/funds/:id/candidates',
    {
      schema: {
        ...ofFund,
        summary: 'List the people whom you could add',
        querystring: pageQuery,
        response: answers(pageOf(candidateSchema)),
      },
    },
    ({ caller, params, query }) => listCandidates(caller, params.id, query),
  );

  api.post(
    '/funds/:id/members',
    {
      schema: {
        ...ofFund,
        summary: 'Add someone from another fund that you share',
        body: memberInput,
        response: creates(memberSchema),
      },
    },
    async ({ caller, params, body }, reply) => reply.code(201).send(await addMember(caller, params.id, body)),
  );

  api.patch(
    '/funds/:id/members/:userId',
    {
      schema: {
        ...ofMember,
        summary: "Change a member's role",
        body: roleInput,
        response: answers(memberSchema),
      },
    },
    ({ caller, params, body }) => changeRole(caller, params.id, params.userId, body.role),
  );

  api.delete(
    '/funds/:id/members/:userId',
    { schema: { ...ofMember, summary: 'Remove a member, or leave', response: NO_CONTENT } },
    async ({ caller, params }, reply) => {
      await removeMember(caller, params.id, params.userId);
      return reply.code(204).send();
    },
  );

  api.post(
    '/funds/:id/transfer',
    {
      schema: {
        ...ofFund,
        summary: 'Transfer ownership',
        body: transferInput,
        response: answers(fundSchema),
      },
    },
    ({ caller, params, body }) => transferOwnership(caller, params.id, body.userId),
  );
}

export function inviteRoutes(api: Api): void {
  const ofFund = { tags: ['Invites'], params: idParams };
  const ofCode = { ...ofFund, params: inviteParams };

  api.get(
    '/funds/:id/invites',
    {
      schema: {
        ...ofFund,
        summary: 'List the open invites',
        querystring: pageQuery,
        response: answers(pageOf(inviteSchema)),
      },
    },
    ({ caller, params, query }) => listInvites(caller, params.id, query),
  );

  api.post(
    '/funds/:id/invites',
    { schema: { ...ofFund, summary: 'Create an invite', body: roleInput, response: creates(inviteSchema) } },
    async ({ caller, params, body }, reply) =>
      reply.code(201).send(await createInvite(caller, params.id, body.role)),
  );

  api.get(
    '/invites/:code',
    { schema: { ...ofCode, summary: 'Preview an invite', response: answers(invitePreviewSchema) } },
    ({ caller, params }) => previewInvite(caller, params.code),
  );

  api.delete(
    '/invites/:code',
    { schema: { ...ofCode, summary: 'Revoke an invite', response: NO_CONTENT } },
    async ({ caller, params }, reply) => {
      await revokeInvite(caller, params.code);
      return reply.code(204).send();
    },
  );

  api.post(
    '/invites/:code/join',
    { schema: { ...ofCode, summary: 'Join a fund', response: answers(fundSchema) } },
    ({ caller, params }) => joinFund(caller, params.code),
  );
}
