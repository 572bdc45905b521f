import { LIMITS, inLanguage, msg, type Offers, type PlanState } from '@fundbook/shared';
import { getAccount } from '../profile/service';
import { lockUser } from '../../ledger/users';
import { DAY_MS } from '../../common/clock';
import { invalidField } from '../../common/errors';
import { changeOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';

/** A sandbox: the prices are shown, and nothing is charged. */
const OFFERS = [
  { id: 'premium-month', name: msg('1 month'), days: 30, price: '2.99', currency: 'USD' },
  { id: 'premium-year', name: msg('1 year'), days: 365, price: '29.99', currency: 'USD' },
];

/** The server's record is the sandbox's only one, so restoring a purchase is reading it. */
export async function getPlan(caller: Caller): Promise<PlanState> {
  const { plan, premiumUntil } = await getAccount(caller);
  return { plan, premiumUntil };
}

export async function listOffers(caller: Caller): Promise<Offers> {
  const items = OFFERS.map((offer) => ({ ...offer, name: inLanguage(caller.language, offer.name) }));
  return { items, nextCursor: null, ...(await getPlan(caller)) };
}

/** Adds the offer's days to whatever Premium is left. */
export async function purchase(caller: Caller, offerId: string): Promise<PlanState> {
  const { userId, clock } = caller;
  const offer = OFFERS.find(({ id }) => id === offerId);
  if (!offer) throw invalidField('offerId', msg('This offer is not on sale'));
  await changeOnce(caller, async (tx) => {
    const user = await lockUser(tx, userId);
    const now = clock().getTime();
    const end = Math.max(now, user.premiumUntil ? Date.parse(user.premiumUntil) : 0) + offer.days * DAY_MS;
    if (end - now > LIMITS.premiumYears * 365 * DAY_MS) {
      throw invalidField(
        'offerId',
        msg('Premium can be bought at most {years} years ahead', { years: LIMITS.premiumYears }),
      );
    }
    const premiumUntil = new Date(end).toISOString();
    await tx.updateTable('users').set({ premiumUntil }).where('id', '=', userId).execute();
    tx.announce({ type: 'user', userId, message: { type: 'account' } });
  });
  return getPlan(caller);
}
