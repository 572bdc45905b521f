import { billingRoutes } from '@fundbook/shared';
import { routesTagged, type Api } from '../../common/http/api';
import { getPlan, listOffers, purchase } from './service';

export function serveBilling(api: Api): void {
  const on = routesTagged(api, 'Billing');
  on(billingRoutes.offers, ({ caller }) => listOffers(caller));
  on(billingRoutes.purchase, ({ caller, body }) => purchase(caller, body.offerId));
  on(billingRoutes.restore, ({ caller }) => getPlan(caller));
}
