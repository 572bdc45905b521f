import { counted, type Fund } from '@fundbook/shared';
import { FUND_TYPE_LOOKS, ROLE_LABELS } from '@/constants/labels';
import { dotted } from '@/lib/i18n/format';

/** "Shared · 9 members · Owner". A fund of one has no roles to speak of. */
export function fundFacts({ type, memberCount, role }: Fund): string {
  const isShared = memberCount > 1;
  return dotted(
    FUND_TYPE_LOOKS[type].label,
    isShared && counted(memberCount, 'member'),
    isShared && ROLE_LABELS[role],
  );
}
