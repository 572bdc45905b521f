import { t } from '@fundbook/shared';
import type { PendingChange } from '@/lib/sync/pending-change';

export function changeName(change: PendingChange): string {
  if (change.table === 'skips') return change.op === 'insert' ? t('Skipped') : t('Skip undone');
  if (change.table === 'receipts') return change.op === 'insert' ? t('New receipt') : t('Receipt removal');
  if (change.op === 'update') return change.payload.before?.deleted ? t('Restored entry') : t('Edit');
  return change.op === 'insert' ? t('New entry') : t('Deletion');
}

/** What a failed change to an entry means for the balance. */
export function uncountedText({ op }: PendingChange): string {
  return op === 'insert'
    ? t('This entry does not count in any balance.')
    : t('This change does not count. The entry stands as it was.');
}
