// What a release's set holds on the server: at least one row in every table.
import sharp from 'sharp';
import { deleteFunds } from '../../backend/src/books/funds/erasing';
import { openServices } from '../../backend/src/config/open-services';
import { readSettings } from '../../backend/src/config/settings';
import { imageForm } from '../../backend/src/testing/client';
import { fileForm, importFile, previewOf } from '../../backend/src/testing/imports';
import { booksOf, recordMove } from '../../backend/src/testing/places';

export const PHOTO = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

/** The books that every set has, so that one browser test reads them all. Answers the shared fund. */
export async function keepCashBooks(owner, editor) {
  const fund = await owner.createFund({ name: 'Cedar Court', type: 'shared' });
  await owner.admit(fund, editor);
  await owner.addEntry(fund, {
    kind: 'income',
    amount: '500',
    date: '2026-12-31',
    beneficiary: 'Dues',
    memberId: editor.id,
  });
  const categoryId = await owner.categoryId(fund, 'Utilities');
  const water = await editor.addEntry(fund, { amount: '120.50', beneficiary: 'صيانة', categoryId });
  await owner.ok('PATCH', `/entries/${water.id}`, { version: 1, amount: '125' });
  await owner.ok('POST', `/entries/${water.id}/receipts`, imageForm(PHOTO));
  const lineItems = [{ product: 'LED bulb', qty: '2', unitPrice: '15.25' }];
  await owner.addEntry(fund, { beneficiary: 'Hardware shop', lineItems });
  await owner.addEntry(fund, { amount: '9', beneficiary: 'Mistake' });
  await owner.ok('DELETE', `/entries/${(await owner.addEntry(fund, { amount: '77' })).id}?version=1`);
  await owner.post(`/funds/${fund.id}/places`, { name: 'Cash' }, { 'idempotency-key': 'cash' });
  const shop = await owner.createFund({ name: 'Shop', currency: 'VND' });
  await owner.addEntry(shop, { kind: 'income', amount: '3000000000' });
  return fund;
}

export async function keepTreasurersBooks(owner, editor, pdf) {
  await owner.ok('POST', '/billing/purchase', { offerId: 'premium-year' });
  const opening = { amount: '1000', date: '2026-10-01' };
  const fund = await owner.createFund({ name: 'Club', type: 'shared', opening });
  const reserve = await owner.createFund({ name: 'Reserve', currency: 'EUR' });
  const books = booksOf(owner, fund);
  const add = (what, body) => owner.ok('POST', `${books.at}/${what}`, body);

  const [first, second, twin] = (await add('people-lists', { names: ['Flat 1', 'شقة ٢', 'Flat two'] })).items;
  await editor.ok(
    'POST',
    `/invites/${(await add('invites', { role: 'editor', personId: first.id })).code}/join`,
  );
  await add(`people/${twin.id}/merge`, { into: second.id });
  const each = (fields) => [first, second].map(({ id }) => ({ personId: id, ...fields }));
  await add('dues', { name: 'Dues', every: 'month', startsOn: '2026-10-01', rates: each({ amount: '50' }) });
  await add('charges', { label: 'Roof', date: '2026-11-01', lines: each({ amount: '200' }) });
  const payment = { kind: 'income', amount: '120', date: '2026-10-03', memberId: second.id };
  const paid = await owner.addEntry(fund, { ...payment, categoryId: await owner.categoryId(fund, 'Dues') });
  const split = await editor.addEntry(fund, {
    amount: '10.01',
    placeId: first.id,
    shares: each({ weight: '1' }),
  });
  await editor.ok('POST', `/entries/${split.id}/receipts`, fileForm(pdf, 'invoice.pdf'));

  await recordMove(owner, '40', books.end(), books.end(await books.addPlace('Cash')));
  await recordMove(owner, '300', books.end(), { fundId: reserve.id }, { toAmount: '276' });
  const entryIds = [(await books.opening()).id, paid.id];
  await add('reconciliations', { placeId: fund.id, date: '2026-10-31', balance: '1120', entryIds });
  await books.close('2026-10-31');
  await add('links', { personId: second.id });

  await importFile(owner, fund, ['Date,Payee,Category,Amount', '2026-11-20,Grocer,Food,-9.50']);
  await previewOf(owner, fund, ['Date,Payee,Amount', '2026-12-20,Baker,-3.25']);

  await add('budgets', { kind: 'expense', amount: '400', every: 'month', startsOn: '2026-11-01' });
  const entry = { kind: 'expense', amount: '45', beneficiary: 'Lift service' };
  const schedule = await add('schedules', { entry, every: 'month', startsOn: '2026-11-01', timeZone: 'UTC' });
  await owner.ok('POST', `/schedules/${schedule.id}/occurrences/2026-11-01`);
  await owner.ok('DELETE', `/schedules/${schedule.id}/occurrences/2026-12-01`);
  await owner.ok('POST', `/schedules/${schedule.id}/receipts`, imageForm(PHOTO));
  return fund;
}

export async function tradeOnTheMarket(seeker, provider) {
  const listing = await provider.ok('POST', '/listings', {
    title: 'Lift repairs',
    category: 'Repairs',
    description: 'Servicing and repairs for small lifts.',
    status: 'published',
  });
  await provider.ok('POST', `/listings/${listing.id}/image`, imageForm(PHOTO));
  await provider.ok('POST', '/billing/purchase', { offerId: 'premium-month' });
  await provider.ok('POST', `/listings/${listing.id}/promote`);
  const thread = await seeker.ok('POST', '/conversations', { listingId: listing.id });
  await seeker.ok('POST', `/conversations/${thread.id}/messages`, { body: 'Hi' });
  await seeker.ok('POST', `/listings/${listing.id}/reports`);
  await seeker.post('/auth/signin', { identifier: provider.identifier, password: 'a mistyped password' });
}

/** With no server running, so that the job of erasing the fund is left for the next one. */
export async function leaveDeletionUnfinished(DATA_DIR, fund) {
  const { db } = await openServices(readSettings({ DATA_DIR, LOG_LEVEL: 'warn' }));
  await db.write((tx) => deleteFunds(tx, fund.ownerId, [fund.id]));
  await db.close();
}

const TODAY = 'today=2027-01-20';
const OF_EACH_FUND =
  `entries entries?deleted=true categories members reports places reconciliations people?${TODAY}
  dues charges settlement?${TODAY} schedules budgets?${TODAY}`.split(/\s+/);

/** What the server answers, by path. Only what stays true as time passes is asked. */
export async function readAnswers(owner) {
  const answers = {};
  const read = async (path) => (answers[path] ??= await owner.ok('GET', path)).items;
  for (const fund of await read('/funds')) {
    for (const part of OF_EACH_FUND) await read(`/funds/${fund.id}/${part}`);
    for (const entry of await read(`/funds/${fund.id}/entries`)) await read(`/entries/${entry.id}/history`);
  }
  for (const { id } of await read('/conversations')) await read(`/conversations/${id}/messages`);
  return answers;
}
