import { equalShares } from '@fundbook/shared';
import { duesFund } from './dues';

/** Three members who record, and these people without accounts. */
export async function flatShare(server, names = []) {
  const flat = await duesFund(server, names, 'editor', 'editor');
  const { owner, members, fund, at } = flat;
  const mates = [owner, ...members];
  return {
    ...flat,
    mates,
    /** From the payer's pocket, and split equally between the three. */
    spend: (payer, amount, fields = {}) =>
      payer.addEntry(fund, {
        amount,
        placeId: payer.id,
        shares: equalShares(mates.map(({ id }) => id)),
        ...fields,
      }),
    propose: (today = '2027-04-15') => owner.ok('GET', `${at}/settlement?today=${today}`),
    settle: (body, by = owner) => by.post(`${at}/settlement`, { date: '2027-04-15', ...body }),
    everyone: (today = '2027-04-15') => owner.listAll(`${at}/people?today=${today}`),
  };
}
