import { t, type Fund } from '@fundbook/shared';
import { FUND_TYPE_LOOKS, ROLE_LABELS } from '@/constants/labels';
import { dotted } from '@/lib/i18n/format';

/** "9 members · Owner". A fund of one has no roles to speak of. */
export function membershipFacts({ memberCount: count, role }: Fund): string | null {
  return count > 1
    ? dotted(t('{count, plural, one {# member} other {# members}}', { count }), ROLE_LABELS[role])
    : null;
}

export const fundFacts = (fund: Fund) => dotted(FUND_TYPE_LOOKS[fund.type].label, membershipFacts(fund));
