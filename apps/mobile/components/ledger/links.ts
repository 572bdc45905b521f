import type { Entry, EntryFilter } from '@fundbook/shared';
import { router } from 'expo-router';
import { asParams } from '@/hooks/screen/address-state';

export const openEntry = ({ fundId, id }: Entry) => router.push(`/fund/${fundId}/entry/${id}`);

/** Opens the entries behind a figure, over the screen that shows it. */
export const openEntries = (fundId: string, filter: EntryFilter) =>
  router.push({ pathname: '/fund/[id]/entries', params: { ...asParams(filter), id: fundId } });
