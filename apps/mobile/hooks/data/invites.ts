import { everyPage, hasCode, type FundbookApi } from '@fundbook/api-client';
import { inviteRoutes, memberRoutes } from '@fundbook/shared';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account';
import { changedByEvents, fundKey } from '@/lib/sync/queries';

export const readInvites = (api: FundbookApi, id: string) =>
  everyPage((query) => api.call(inviteRoutes.list, { params: { id }, query }));

/** For the owner alone. Codes are never stored on the device. */
export function useInvites(fundId: string) {
  const { api } = useAccount().sync;
  return useQuery({
    queryKey: fundKey(fundId, 'invites'),
    meta: changedByEvents(/^(invite|member|ownership|people|person)_/),
    queryFn: () => readInvites(api, fundId),
  });
}

/** The people whom the owner can add without a code. */
export function useCandidates(fundId: string) {
  const { api } = useAccount().sync;
  return useQuery({
    queryKey: fundKey(fundId, 'candidates'),
    meta: changedByEvents(/^member_/),
    queryFn: () => everyPage((query) => api.call(memberRoutes.candidates, { params: { id: fundId }, query })),
  });
}

/** Where a code leads. Nothing is asked until there is a whole code, because wrong ones are limited. */
export function useInvitePreview(code: string | undefined) {
  const { api } = useAccount().sync;
  return useQuery({
    queryKey: ['invite', code],
    queryFn: code ? () => api.call(inviteRoutes.preview, { params: { code } }) : skipToken,
    gcTime: 0,
  });
}

/** A code that has expired meanwhile, or was revoked elsewhere, is as good as revoked. */
export async function revokeCode(api: FundbookApi, code: string): Promise<void> {
  await api.call(inviteRoutes.revoke, { params: { code } }).catch((error: unknown) => {
    if (!hasCode(error, 'invite_invalid')) throw error;
  });
}
