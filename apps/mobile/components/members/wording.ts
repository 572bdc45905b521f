import { counted, type Invite, type Role } from '@fundbook/shared';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { dotted } from '@/lib/i18n/format';

/** Completes "… as" and "… made Sam". */
export const A_ROLE: Record<Role, string> = { owner: 'the owner', editor: 'an editor', viewer: 'a viewer' };

export const ROLE_POWERS: Record<Role, string> = {
  owner: 'The owner manages the fund and its members, and can change any entry.',
  editor: 'Editors see everything, add entries and change their own.',
  viewer: 'Viewers see every entry, the balance and the reports, and change nothing.',
};

/** In two halves, to be read aloud. */
export const spacedCode = (code: string) => `${code.slice(0, 4)} ${code.slice(4)}`;

/** "Expires in 6 days · used 3 times". */
export function inviteStatus({ expiresAt, usedCount }: Invite, now: Date): string {
  const end = new Date(expiresAt);
  return dotted(
    end > now ? `Expires in ${formatDistanceStrict(end, now)}` : 'Expired',
    usedCount === 0 ? 'not used yet' : `used ${counted(usedCount, 'time')}`,
  );
}
