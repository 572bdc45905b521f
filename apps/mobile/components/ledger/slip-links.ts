import { t, type Entry } from '@fundbook/shared';
import { router } from 'expo-router';

/** For a button, or for the toast that confirms a payment. */
export function slipAction({ id, fundId }: Pick<Entry, 'id' | 'fundId'>) {
  return { label: t('Payment slip'), run: () => router.push(`/fund/${fundId}/entry/${id}/slip`) };
}
