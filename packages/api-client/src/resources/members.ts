import type {
  Candidate,
  Fund,
  GrantedRole,
  Invite,
  InvitePreview,
  Member,
  MemberInput,
} from '@fundbook/shared';
import type { Connection } from '../connection';
import { everyPage, path } from '../requests';

export const membersApi = (http: Connection) => ({
  all: (fundId: string, { former }: { former: boolean }) =>
    everyPage<Member>((page) => http.get(path`/funds/${fundId}/members`, { ...page, former })),
  candidates: (fundId: string) =>
    everyPage<Candidate>((page) => http.get(path`/funds/${fundId}/candidates`, page)),
  add: (fundId: string, input: MemberInput) => http.post<Member>(path`/funds/${fundId}/members`, input),
  changeRole: (fundId: string, userId: string, role: GrantedRole) =>
    http.patch<Member>(path`/funds/${fundId}/members/${userId}`, { role }),
  remove: (fundId: string, userId: string) => http.delete(path`/funds/${fundId}/members/${userId}`),
  transfer: (fundId: string, userId: string) => http.post<Fund>(path`/funds/${fundId}/transfer`, { userId }),
});

export const invitesApi = (http: Connection) => ({
  all: (fundId: string) => everyPage<Invite>((page) => http.get(path`/funds/${fundId}/invites`, page)),
  create: (fundId: string, role: GrantedRole) => http.post<Invite>(path`/funds/${fundId}/invites`, { role }),
  revoke: (code: string) => http.delete(path`/invites/${code}`),
  preview: (code: string) => http.get<InvitePreview>(path`/invites/${code}`),
  join: (code: string) => http.post<Fund>(path`/invites/${code}/join`),
});
