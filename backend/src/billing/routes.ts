import { offersSchema, planStateSchema, purchaseInput } from '@fundbook/shared';
import { answers, type Api } from '../common/http/api';
import { getPlan, listOffers, purchase } from './service';

const tags = ['Billing'];
const answersPlan = { tags, response: answers(planStateSchema) };

export function billingRoutes(api: Api): void {
  api.get(
    '/billing/offers',
    { schema: { tags, summary: 'List the offers, with your plan', response: answers(offersSchema) } },
    ({ caller }) => listOffers(caller),
  );

  api.post(
    '/billing/purchase',
    { schema: { ...answersPlan, summary: 'Buy Premium in the sandbox, at no charge', body: purchaseInput } },
    ({ caller, body }) => purchase(caller, body.offerId),
  );

  api.post(
    '/billing/restore',
    { schema: { ...answersPlan, summary: 'Restore your purchases' } },
    ({ caller }) => getPlan(caller),
  );
}
