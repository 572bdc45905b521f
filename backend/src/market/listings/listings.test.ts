import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../common/clock';
import { PASSWORD, imageForm } from '../../testing/client';
import {
  LISTING,
  buyPremium,
  draftListing,
  plainPhoto,
  publishListing,
  startThread,
} from '../../testing/market';
import { serverForTests } from '../../testing/server';

const server = serverForTests();
const people = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const codeOf = ({ status, body }) => body.error?.code ?? status;
const titles = (items) => items.map(({ title }) => title);

/** Days pass, and the person signs in again. */
async function after(days, { identifier }) {
  server.advanceClock(days * DAY_MS);
  const session = await server.anonymous.ok('POST', '/auth/signin', { identifier, password: PASSWORD });
  return server.as(session.accessToken);
}

/** Published listings, oldest first, that a search for `tag` alone finds. */
async function marketOf(provider, names) {
  await buyPremium(provider);
  const tag = randomUUID();
  const listings = {};
  for (const title of names) {
    server.advanceClock(10);
    listings[title] = await publishListing(provider, { title, description: tag });
  }
  const promote = (title, client = provider) => client.ok('POST', `/listings/${listings[title].id}/promote`);
  return { path: `/listings?q=${tag}`, promote };
}

test('a listing and its image are private until published, and again once unpublished', async () => {
  const [provider, seeker] = await people(2);
  const { id, status } = await draftListing(provider, { description: randomUUID() });
  await provider.ok('POST', `/listings/${id}/image`, imageForm(await plainPhoto()));
  const seenBy = async (person) => [
    (await person.get(`/listings/${id}`)).status,
    (await person.get(`/listings/${id}/image`)).status,
    (await person.listAll('/listings')).some((listing) => listing.id === id),
  ];

  expect(status).toBe('draft');
  expect(await seenBy(provider)).toEqual([200, 200, false]);
  expect(await seenBy(seeker)).toEqual([404, 404, false]);
  expect(await seeker.listAll('/listings?mine=true')).toEqual([]);
  expect(await provider.listAll('/listings?mine=true')).toMatchObject([{ id }]);

  await provider.ok('PATCH', `/listings/${id}`, { status: 'published' });
  expect(await seenBy(seeker)).toEqual([200, 200, true]);
  expect(JSON.stringify(await seeker.ok('GET', `/listings/${id}`))).not.toContain(provider.identifier);
  expect(codeOf(await seeker.patch(`/listings/${id}`, { title: 'Mine now' }))).toBe('forbidden');

  await provider.ok('PATCH', `/listings/${id}`, { status: 'unpublished' });
  expect(await seenBy(seeker)).toEqual([404, 404, false]);
});

test('each wrong field is named, and an edit keeps what it does not mention', async () => {
  const provider = await server.signUp();
  const wrong = { title: 'Four', category: 'Magic', description: 'x'.repeat(19), area: 'x'.repeat(121) };
  const refusal = await provider.post('/listings', wrong);
  expect(Object.keys(refusal.body.error.fields).sort()).toEqual(Object.keys(wrong).sort());

  const { id } = await publishListing(provider, { area: 'North', contactMethod: '555 0100' });
  const edited = await provider.ok('PATCH', `/listings/${id}`, { area: null, review: 'held' });
  expect(edited).toMatchObject({ ...LISTING, area: null, contactMethod: '555 0100', status: 'published' });
  expect(edited.review).toBeNull();
});

test('search is literal, ignores case and accents, and follows edits', async () => {
  const provider = await server.signUp();
  await buyPremium(provider);
  await publishListing(provider, { title: 'Ремонт котлов' });
  await publishListing(provider, { title: '1000 fixes', category: 'Other' });
  const { id } = await publishListing(provider, { title: '100% fixed', category: 'Other' });
  await provider.ok('PATCH', `/listings/${id}`, { description: 'Also for your Café and its machines' });
  const found = async (query) => titles(await provider.listAll(`/listings?${new URLSearchParams(query)}`));

  expect(await found({ q: 'ремонт' })).toEqual(['Ремонт котлов']);
  expect(await found({ q: '100%' })).toEqual(['100% fixed']);
  expect(await found({ q: 'cafe', category: 'Other' })).toEqual(['100% fixed']);
  expect(await found({ q: 'cafe', category: 'Repairs' })).toEqual([]);
});

test('promoted listings come first for seven days, at any page size', async () => {
  const provider = await server.signUp();
  const { path, promote } = await marketOf(provider, ['First', 'Second', 'Third', 'Fourth']);
  const { promotedUntil } = await promote('First');
  await promote('Second');
  expect(await promote('First')).toMatchObject({ promoted: true, promotedUntil });

  for (const limit of [1, 2, 3, 4]) {
    const listed = await provider.listAll(`${path}&limit=${limit}`);
    expect(titles(listed)).toEqual(['Second', 'First', 'Fourth', 'Third']);
  }
  expect((await (await after(6.9, provider)).ok('GET', path)).items[0].promoted).toBe(true);
  const { items } = await (await after(0.1, provider)).ok('GET', path);
  expect(titles(items)).toEqual(['Fourth', 'Third', 'Second', 'First']);
  expect(items.some(({ promoted }) => promoted)).toBe(false);
});

test('promotions that end, start or return between pages repeat and skip nothing', async () => {
  const provider = await server.signUp();
  const { path, promote } = await marketOf(provider, ['Ended', 'Renewed', 'Started', 'Plain']);
  await promote('Ended');
  await promote('Renewed');
  const first = await provider.ok('GET', `${path}&limit=3`);

  const later = await after(8, provider);
  await promote('Renewed', later);
  await promote('Started', later);
  const second = await later.ok('GET', `${path}&cursor=${first.nextCursor}`);
  expect(titles([...first.items, ...second.items])).toEqual(['Renewed', 'Ended', 'Plain', 'Started']);
});

test('promotion needs Premium and a published listing', async () => {
  const provider = await server.signUp();
  const [published, draft] = [await publishListing(provider), await draftListing(provider)];
  expect(codeOf(await provider.post(`/listings/${published.id}/promote`))).toBe('plan_limit');
  await buyPremium(provider);
  expect(codeOf(await provider.post(`/listings/${draft.id}/promote`))).toBe('invalid');
});

test('requests sent together publish one listing on the free plan', async () => {
  const provider = await server.signUp();
  const drafts = await Promise.all(Array.from({ length: 6 }, () => draftListing(provider)));
  const answers = await Promise.all(
    drafts.flatMap(({ id }) => [
      provider.patch(`/listings/${id}`, { status: 'published' }),
      provider.post('/listings', { ...LISTING, status: 'published' }),
    ]),
  );
  expect(answers.filter((answer) => codeOf(answer) === 'plan_limit')).toHaveLength(11);
  const mine = await provider.listAll('/listings?mine=true');
  expect(mine.filter(({ status }) => status === 'published')).toHaveLength(1);
});

test('a lapsed plan leaves listings published and editable, and publishes no more', async () => {
  const provider = await server.signUp();
  await buyPremium(provider);
  const [{ id }] = [await publishListing(provider), await publishListing(provider)];
  const lapsed = await after(30, provider);
  const edit = { title: 'Still here', status: 'published' };
  expect(await lapsed.ok('PATCH', `/listings/${id}`, edit)).toMatchObject(edit);
  expect(codeOf(await lapsed.post('/listings', { ...LISTING, status: 'published' }))).toBe('plan_limit');
});

test('an image is resized, and its file goes when it is replaced or removed', async () => {
  const provider = await server.signUp();
  const path = `/listings/${(await draftListing(provider)).id}/image`;
  const first = await provider.ok('POST', path, imageForm(await plainPhoto()));
  const second = await provider.ok('POST', path, imageForm(await plainPhoto(2000, 1000)));
  expect(codeOf(await provider.post(path, imageForm(Buffer.from('not an image'))))).toBe('unsupported_type');
  expect(await sharp(await provider.ok('GET', path)).metadata()).toMatchObject({ width: 1600, height: 800 });
  expect(await server.services.media.get(first.imageKey)).toBeUndefined();

  await provider.ok('DELETE', path);
  expect((await provider.get(path)).status).toBe(404);
  expect(await server.services.media.get(second.imageKey)).toBeUndefined();
});

test('deleting an account unpublishes its listings, and keeps nothing of them that could name it', async () => {
  const name = `Zed ${randomUUID().slice(0, 8)}`;
  const [provider, seeker] = [await server.signUp(name), await server.signUp()];
  const own = { title: name, description: `Ask for ${name} at the shop`, area: name };
  const { id } = await publishListing(provider, { ...own, contactMethod: provider.identifier });
  const { imageKey } = await provider.ok('POST', `/listings/${id}/image`, imageForm(await plainPhoto()));
  await provider.ok('DELETE', '/account');

  expect((await seeker.get(`/listings/${id}`)).status).toBe(404);
  const { db, media } = server.services;
  const row = await db.direct.selectFrom('listings').selectAll().where('id', '=', id).executeTakeFirst();
  expect(row.status).toBe('unpublished');
  expect(JSON.stringify(row)).not.toMatch(new RegExp(`${name}|${provider.identifier}`, 'i'));
  expect(await media.get(imageKey)).toBeUndefined();
});

test('a deleted listing is gone with its image, frees its place, and leaves its threads', async () => {
  const [provider, seeker] = await people(2);
  const listing = await publishListing(provider);
  const at = `/listings/${listing.id}`;
  const { imageKey } = await provider.ok('POST', `${at}/image`, imageForm(await plainPhoto()));
  await startThread(seeker, listing);
  await seeker.ok('POST', `${at}/reports`);
  expect([(await seeker.ok('GET', at)).reported, (await provider.ok('GET', at)).reported]).toEqual([
    true,
    false,
  ]);
  await provider.ok('DELETE', at);

  expect(codeOf(await provider.patch(at, { status: 'published' }))).toBe('not_found');
  expect(await provider.listAll('/listings?mine=true')).toEqual([]);
  expect(await server.services.media.get(imageKey)).toBeUndefined();
  expect(await seeker.listAll('/conversations')).toMatchObject([{ listingTitle: 'Deleted listing' }]);
  expect(await publishListing(provider)).toMatchObject({ status: 'published' });
});

test('search finds every word, in any order, in all that a card shows', async () => {
  const provider = await server.signUp('Quentin');
  const title = 'Plumbing and boiler repair';
  await publishListing(provider, { title, area: 'Leeds', category: 'Transport' });
  await provider.ok('PATCH', '/account', { displayName: 'Zubair' });
  const found = async (q) => titles(await provider.listAll(`/listings?${new URLSearchParams({ q })}`));
  for (const q of ['Leeds', 'plumbing repair', 'zubair mended leeds', 'transport plumbing', 'نقل leeds']) {
    expect(await found(q), q).toEqual([title]);
  }
  for (const q of ['quentin', 'plumbing york']) expect(await found(q), q).toEqual([]);
});
