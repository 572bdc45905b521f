import type { Offers, PlanState } from '@fundbook/shared';
import type { Connection } from '../connection';

export const billingApi = (http: Connection) => ({
  offers: () => http.get<Offers>('/billing/offers'),
  purchase: (offerId: string) => http.post<PlanState>('/billing/purchase', { offerId }),
  restore: () => http.post<PlanState>('/billing/restore'),
});
