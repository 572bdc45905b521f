import { labels, leftToRight, msg, t, type Invite, type Role } from '@fundbook/shared';
import { dotted } from '@/lib/i18n/format';

/** A role inside a sentence. */
export const A_ROLE = labels<Role>({
  owner: msg('the owner'),
  editor: msg('an editor'),
  viewer: msg('a viewer'),
});

export const ROLE_POWERS = labels<Role>({
  owner: msg('The owner manages the fund and its members, and can change any entry.'),
  editor: msg('Editors see everything, add entries and change their own.'),
  viewer: msg('Viewers see every entry, the balance and the reports, and change nothing.'),
});

/** In two halves, to be read aloud. */
export const spacedCode = (code: string) => leftToRight(`${code.slice(0, 4)} ${code.slice(4)}`);

const HOUR_MS = 3_600_000;

function expiryText(msLeft: number): string {
  const hours = Math.round(msLeft / HOUR_MS);
  if (msLeft <= 0) return t('Expired');
  if (hours < 1) return t('Expires within the hour');
  if (hours < 24) return t('Expires in {hours, plural, one {# hour} other {# hours}}', { hours });
  return t('Expires in {days, plural, one {# day} other {# days}}', { days: Math.round(hours / 24) });
}

/** "Expires in 6 days · used 3 times". */
export function inviteStatus({ expiresAt, usedCount }: Invite, now: Date): string {
  return dotted(
    expiryText(Date.parse(expiresAt) - now.getTime()),
    t('{usedCount, plural, =0 {not used yet} one {used # time} other {used # times}}', { usedCount }),
  );
}
