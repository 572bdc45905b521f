import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { watchLive } from '../../testing/live-client';
import { draftListing, publishListing, startThread } from '../../testing/market';
import { serverForTests } from '../../testing/server';

const server = serverForTests();
const bodies = (messages) => messages.map(({ body }) => body);

async function market() {
  const [provider, seeker] = await Promise.all([server.signUp('Amina'), server.signUp('Bilal')]);
  return { provider, seeker, listing: await publishListing(provider) };
}

test('a seeker has one conversation for a listing, which its provider sees from the first message', async () => {
  const { provider, seeker, listing } = await market();
  const opened = await Promise.all(
    [1, 2, 3].map(() => seeker.post('/conversations', { listingId: listing.id })),
  );
  expect(opened.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(await provider.listAll('/conversations')).toEqual([]);

  await startThread(seeker, listing, 'Hi');
  const threads = await provider.listAll('/conversations');
  expect(threads).toMatchObject([
    { id: opened[0].body.id, listingTitle: listing.title, seekerName: 'Bilal', lastMessageBody: 'Hi' },
  ]);
  expect(JSON.stringify(threads)).not.toContain(seeker.identifier);
});

test('nobody can message their own listing, or a draft', async () => {
  const { provider, seeker, listing } = await market();
  expect((await provider.post('/conversations', { listingId: listing.id })).status).toBe(403);
  const draft = await draftListing(provider);
  expect((await seeker.post('/conversations', { listingId: draft.id })).status).toBe(404);
});

test('only the two people read a thread, write to it or hear of it', async () => {
  const { provider, seeker, listing } = await market();
  const other = await server.signUp();
  const lives = await Promise.all(
    [provider, seeker, other].map((person) => watchLive(server.origin, person)),
  );
  const path = await startThread(seeker, listing);

  expect((await other.get(path)).status).toBe(404);
  expect((await other.get(path.replace('/messages', ''))).status).toBe(404);
  expect((await other.post(path, { body: 'Me too' })).status).toBe(404);
  expect(await other.listAll('/conversations')).toEqual([]);
  const [{ conversationId }] = await provider.listAll(path);
  for (const live of lives.slice(0, 2)) await live.heard({ type: 'message', conversationId });

  // A later notice has arrived, so an earlier one would have too.
  await other.ok('PATCH', '/account', { displayName: 'Chidi' });
  await lives[2].heard({ type: 'account' });
  expect(lives[2].messages.filter(({ type }) => type === 'message')).toEqual([]);
  for (const { socket } of lives) socket.close();
});

test('a message has 1 to 1,000 characters', async () => {
  const { seeker, listing } = await market();
  const path = await startThread(seeker, listing);
  const statusOf = async (body) => (await seeker.post(path, { body })).status;
  expect(await Promise.all(['', ' \n', 'x'.repeat(1001)].map(statusOf))).toEqual([400, 400, 400]);
  expect(await Promise.all(['x', '🙂'.repeat(1000)].map(statusOf))).toEqual([201, 201]);
});

test('messages sent together by both people are each paged once, newest first', async () => {
  const { provider, seeker, listing } = await market();
  const path = await startThread(seeker, listing, 'first');
  const sent = Array.from({ length: 20 }, (_, index) => `message ${index}`);
  await Promise.all(sent.map((body, index) => (index % 2 ? seeker : provider).ok('POST', path, { body })));
  await provider.ok('POST', path, { body: 'last' });

  const listed = bodies(await seeker.listAll(`${path}?limit=3`));
  expect([listed.shift(), listed.pop()]).toEqual(['last', 'first']);
  expect(listed.sort()).toEqual(sent.sort());
});

test('a message sent again under its id arrives once', async () => {
  const { provider, seeker, listing } = await market();
  const path = await startThread(seeker, listing);
  const message = { id: randomUUID(), body: 'Are you there?' };
  const answers = await Promise.all([seeker.post(path, message), seeker.post(path, message)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect((await provider.post(path, message)).body.error.code).toBe('taken');
  expect(bodies(await provider.listAll(path))).toEqual(['Are you there?', 'Hi']);
});

test('threads are paged by their latest message', async () => {
  const { provider, listing } = await market();
  const paths = [];
  for (const body of ['one', 'two', 'three']) {
    paths.push(await startThread(await server.signUp(), listing, body));
    server.advanceClock(10);
  }
  await provider.ok('POST', paths[0], { body: 'reply' });
  const threads = await provider.listAll('/conversations?limit=1');
  expect(threads.map(({ lastMessageBody }) => lastMessageBody)).toEqual(['reply', 'three', 'two']);
});

test('a thread goes on after its listing is unpublished, and closes when an account is deleted', async () => {
  const { provider, seeker, listing } = await market();
  const path = await startThread(seeker, listing);
  await provider.ok('PATCH', `/listings/${listing.id}`, { status: 'unpublished' });
  await seeker.ok('POST', path, { body: 'Still on?' });

  await provider.ok('DELETE', '/account');
  expect(await seeker.listAll('/conversations')).toMatchObject([
    { closed: true, providerName: 'Deleted user', listingTitle: 'Deleted listing' },
  ]);
  expect((await seeker.post(path, { body: 'Hello?' })).status).toBe(403);
  expect(bodies(await seeker.listAll(path))).toEqual(['Still on?', 'Hi']);
});

test('messages are unread until marked or answered, and a mark never moves back', async () => {
  const [provider, seeker, other] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const listing = await publishListing(provider);
  const unread = async (person) => (await person.ok('GET', '/unread-messages')).count;
  expect(await unread(provider)).toBe(0);
  await startThread(other, listing);
  const path = await startThread(seeker, listing);
  for (const body of ['Friday?', 'Or Monday?']) await seeker.ok('POST', path, { body });
  expect([await unread(provider), await unread(seeker)]).toEqual([4, 0]);

  const [, second, first] = await provider.listAll(path);
  const thread = `/conversations/${first.conversationId}`;
  for (const { id } of [second, first]) await provider.ok('POST', `${thread}/read`, { messageId: id });
  expect(await provider.ok('GET', thread)).toMatchObject({ unreadCount: 1 });
  await provider.ok('POST', path, { body: 'Monday' });
  expect([await unread(provider), await unread(seeker)]).toEqual([1, 1]);
});
