import { inviteRoutes, memberRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { createInvite, joinFund, listInvites, previewInvite, revokeInvite } from './invites';
import { addMember, changeRole, listCandidates, listMembers, removeMember } from './service';
import { previewTransfer, transferOwnership } from './transfer';

export function serveMembers(api: Api): void {
  const on = routesTagged(api, 'Members');
  on(memberRoutes.list, ({ caller, params, query }) => listMembers(caller, params.id, query));
  on(memberRoutes.candidates, ({ caller, params, query }) => listCandidates(caller, params.id, query));
  on(memberRoutes.add, ({ caller, params, body }) => addMember(caller, params.id, body));
  on(memberRoutes.changeRole, ({ caller, params, body }) =>
    changeRole(caller, params.id, params.userId, body.role),
  );
  on(memberRoutes.remove, ({ caller, params }) => removeMember(caller, params.id, params.userId));
  on(memberRoutes.previewTransfer, ({ caller, params }) => previewTransfer(caller, params.id, params.userId));
  on(memberRoutes.transfer, ({ caller, params, body }) => transferOwnership(caller, params.id, body.userId));
}

export function serveInvites(api: Api): void {
  const on = routesTagged(api, 'Invites');
  on(inviteRoutes.list, ({ caller, params, query }) => listInvites(caller, params.id, query));
  on(inviteRoutes.create, ({ caller, params, body }) => createInvite(caller, params.id, body));
  on(inviteRoutes.preview, ({ caller, params }) => previewInvite(caller, params.code));
  on(inviteRoutes.revoke, ({ caller, params }) => revokeInvite(caller, params.code));
  on(inviteRoutes.join, ({ caller, params }) => joinFund(caller, params.code));
}
