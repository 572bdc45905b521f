import { router } from 'expo-router';

export const openPerson = (fundId: string, personId: string) =>
  router.navigate(`/fund/${fundId}/person/${personId}`);
export const openSettleUp = (fundId: string) => router.navigate(`/fund/${fundId}/settle`);
export const openAddPeople = (fundId: string) => router.push(`/fund/${fundId}/people/new`);
export const openNewPlan = (fundId: string) => router.push(`/fund/${fundId}/dues/new`);
export const gridAddress = (fundId: string) => `/fund/${fundId}/members?tab=dues` as const;

export const CHARGE_KINDS = ['levy', 'debt', 'waiver'] as const;
export type ChargeKind = (typeof CHARGE_KINDS)[number];

export const openNewCharge = (id: string, kind: ChargeKind, personId?: string) =>
  router.push({ pathname: '/fund/[id]/charge/new', params: { id, kind, ...(personId && { personId }) } });

export const openRates = (id: string, planId: string, about: { from?: string; personId?: string } = {}) =>
  router.push({ pathname: '/fund/[id]/dues/[planId]/rates', params: { id, planId, ...about } });
