import { sharedFund } from './sharing';

/** A shared fund with these people in it, and shortcuts for its dues. */
export async function duesFund(server, names, ...roles) {
  const shared = await sharedFund(server, ...roles);
  const { owner, fund, at } = shared;
  const { items: people } = await owner.ok('POST', `${at}/people-lists`, { names });
  const duesCategory = async () => (await owner.listAll(`${at}/categories`)).find(({ paysDues }) => paysDues);
  return {
    ...shared,
    ids: people.map(({ id }) => id),
    duesCategory,
    setUp: (rates, terms = {}) =>
      owner.ok('POST', `${at}/dues`, {
        name: 'Dues',
        every: 'month',
        startsOn: '2027-01-01',
        rates,
        ...terms,
      }),
    charge: (personId, amount, date) =>
      owner.ok('POST', `${at}/charges`, { label: 'Roof', date, lines: [{ personId, amount }] }),
    pay: async (memberId, amount, date, fields = {}) =>
      owner.addEntry(fund, {
        kind: 'income',
        memberId,
        amount,
        date,
        categoryId: (await duesCategory()).id,
        ...fields,
      }),
    read: (id, today = '2027-04-15') => owner.ok('GET', `${at}/people/${id}?today=${today}`),
    eventTypes: async () => (await owner.listAll(`${at}/activity`)).map(({ event }) => event.type),
  };
}
