import { hasCode, type FundbookApi } from '@fundbook/api-client';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/account';
import { fundKey } from '@/lib/sync/queries';

/** For the owner alone. Codes are never stored on the device. */
export function useInvites(fundId: string) {
  const { api } = useAccount().sync;
  return useQuery({ queryKey: fundKey(fundId, 'invites'), queryFn: () => api.invites.all(fundId) });
}

/** The people whom the owner can add without a code. */
export function useCandidates(fundId: string) {
  const { api } = useAccount().sync;
  return useQuery({ queryKey: fundKey(fundId, 'candidates'), queryFn: () => api.members.candidates(fundId) });
}

/** Where a code leads. Nothing is asked until there is a whole code, because wrong ones are limited. */
export function useInvitePreview(code: string | undefined) {
  const { api } = useAccount().sync;
  return useQuery({
    queryKey: ['invite', code],
    queryFn: code ? () => api.invites.preview(code) : skipToken,
    gcTime: 0,
  });
}

/** A code that has expired meanwhile, or was revoked elsewhere, is as good as revoked. */
export async function revokeCode({ invites }: FundbookApi, code: string): Promise<void> {
  await invites.revoke(code).catch((error: unknown) => {
    if (!hasCode(error, 'invite_invalid')) throw error;
  });
}
