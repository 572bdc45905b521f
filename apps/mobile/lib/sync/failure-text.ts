import { LIMITS, t } from '@fundbook/shared';
import type { PendingChange } from './pending-change';

export function failureText({ status, fund }: PendingChange): string | null {
  if (status.state !== 'failed') return null;
  switch (status.cause) {
    case 'fund_lost':
      return t('You are no longer a member of {fund}.', { fund: fund.name });
    case 'image_lost':
      return t('The image could not be read from this device.');
    case 'entry_deleted':
      return t('Its entry was deleted. The receipt is sent if the entry is restored.');
    case 'entry_full':
      return t('An entry holds at most {most, number} receipts. This one is sent if another is removed.', {
        most: LIMITS.receipts,
      });
    case undefined:
      return status.reason;
  }
}
