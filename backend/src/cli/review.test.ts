import { expect, test } from 'vitest';
import { imageForm } from '../testing/client';
import { LISTING, plainPhoto, publishListing } from '../testing/market';
import { runCommand } from '../testing/process';
import { serverForTests } from '../testing/server';
import { outcome } from '../testing/sharing';

const OTHER_TRADE = { title: 'Window cleaning', description: 'Inside and out, up to three floors.' };

const server = serverForTests();
const people = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const report = (person, { id }) => person.post(`/listings/${id}/reports`);
const read = (person, { id }) => person.ok('GET', `/listings/${id}`);
const publish = (provider, { id }) => provider.patch(`/listings/${id}`, { status: 'published' });

function review(...args) {
  const { dataDir, databaseUrl = '' } = server.settings;
  return runCommand({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl }, ['review', ...args]);
}

async function heldListing(fields = {}) {
  const [provider, ...reporters] = await people(4);
  const listing = await publishListing(provider, fields);
  await Promise.all(reporters.map((reporter) => report(reporter, listing)));
  return { provider, reporters, listing };
}

test('it takes three different people, none of them the provider, to hold a listing', async () => {
  const [provider, first, second, third] = await people(4);
  const listing = await publishListing(provider);
  expect((await report(provider, listing)).status).toBe(403);
  await Promise.all([first, first, first, second].map((person) => report(person, listing)));
  expect(await read(third, listing)).toMatchObject({ status: 'published' });

  await report(third, listing);
  expect((await third.get(`/listings/${listing.id}`)).status).toBe(404);
  await provider.ok('PATCH', `/listings/${listing.id}`, { title: 'Changed', status: 'draft', review: null });
  expect((await publish(provider, listing)).body.error.code).toBe('listing_held');
});

test('a restored listing is published, and only new reporters can hold it again', async () => {
  const { provider, reporters, listing } = await heldListing();
  expect((await review()).stdout).toContain(listing.id);
  expect(await review('restore', listing.id)).toMatchObject({ code: 0, stdout: 'Restored and published.\n' });
  expect((await review()).stdout).not.toContain(listing.id);

  const [last, ...others] = await people(3);
  await Promise.all([...reporters, ...others].map((person) => report(person, listing)));
  expect(await read(last, listing)).toMatchObject({ status: 'published', review: null });
  await report(last, listing);
  expect(await read(provider, listing)).toMatchObject({ status: 'unpublished', review: 'held' });
});

test('restoring does not take a free provider past one published listing', async () => {
  const { provider, listing } = await heldListing();
  await publishListing(provider, OTHER_TRADE);
  expect((await review('restore', listing.id)).stdout).toContain('no room');
  expect(await read(provider, listing)).toMatchObject({ status: 'unpublished', review: null });
});

test('a removed listing can be neither published nor restored', async () => {
  const { provider, listing } = await heldListing();
  expect((await review('remove', listing.id)).code).toBe(0);
  expect((await publish(provider, listing)).body.error.code).toBe('listing_held');
  for (const id of [listing.id, 'unknown']) {
    expect(await review('restore', id)).toMatchObject({ code: 1, stderr: expect.stringMatching(/^No held/) });
  }
});

test("users' text cannot steer the terminal or fake a line", async () => {
  await heldListing({ title: 'Cheap\u009b2J\u202eoffer', description: 'Call now\r\nforged-id\tand so on' });
  const { stdout } = await review();
  expect(stdout).toContain('Title        Cheap 2J offer\n');
  expect(stdout).toContain('Description  Call now forged-id and so on\n');
});

test('the operator sees each version that was reported, with its image, whatever was changed since', async () => {
  const [provider, first, ...others] = await people(4);
  const listing = await publishListing(provider, { title: 'Send money first' });
  const at = `/listings/${listing.id}`;
  const { imageKey } = await provider.ok('POST', `${at}/image`, imageForm(await plainPhoto()));
  await report(first, listing);
  await provider.ok('PATCH', at, { title: 'Pay in advance' });
  for (const person of others) await report(person, listing);
  await provider.ok('PATCH', at, { title: 'Harmless' });
  await provider.ok('DELETE', `${at}/image`);

  const { stdout } = await review();
  expect(stdout.match(/Send money first|Pay in advance|Harmless/g).sort()).toEqual([
    'Pay in advance',
    'Send money first',
  ]);
  expect(stdout).toContain(imageKey);
  expect(await server.services.media.get(imageKey)).toBeDefined();
  await review('restore', listing.id);
  expect(await server.services.media.get(imageKey)).toBeUndefined();
});

test('no copy of a held or removed listing can be published, by any way', async () => {
  const { provider, listing } = await heldListing();
  await provider.ok('DELETE', `/listings/${listing.id}`);
  const copy = { ...LISTING, title: 'BOILER repairs!', description: `New: ${LISTING.description} Call us.` };
  const [draft, other] = [
    await provider.ok('POST', '/listings', copy),
    await publishListing(provider, OTHER_TRADE),
  ];
  const tries = async () =>
    [
      await provider.post('/listings', { ...copy, status: 'published' }),
      await publish(provider, draft),
      await provider.patch(`/listings/${other.id}`, copy),
    ].map(outcome);
  expect(await tries()).toEqual(Array(3).fill('403 listing_held'));
  expect((await review('remove', listing.id)).code).toBe(0);
  expect(await tries()).toEqual(Array(3).fill('403 listing_held'));
});

test('restoring does not publish a listing that its provider unpublished meanwhile', async () => {
  const { provider, listing } = await heldListing();
  expect(await read(provider, listing)).toMatchObject({ returnsAfterReview: true });
  await provider.ok('PATCH', `/listings/${listing.id}`, { status: 'unpublished' });
  expect((await review('restore', listing.id)).stdout).toContain('its provider unpublished');
  expect(await read(provider, listing)).toMatchObject({ status: 'unpublished', review: null });
});
