import { beforeAll, expect, test } from 'vitest';
import { serverForTests } from '../../src/testing/server';
import { outcome } from '../../src/testing/sharing';
import { newCast, newScene } from './testing/scene';

const server = serverForTests();
const ENTRY = { kind: 'income', amount: '5.00', date: '2027-01-05' };

// The caller owns both funds, so only a check of which fund holds the id can refuse these.
let scene, owner, at, foreign;
beforeAll(async () => {
  scene = await newScene(await newCast(server), 'active');
  ({ owner, at } = scene);
  const categoryId = await owner.categoryId(scene.otherFund, 'Food');
  const entry = await scene.friend.addEntry(scene.otherFund, { categoryId });
  foreign = { categoryId, memberId: scene.friend.id, placeId: scene.otherFund.id, entryId: entry.id };
});

test.each(['categoryId', 'memberId', 'placeId'])(
  "another fund's %s is refused in an entry, and finds nothing",
  async (field) => {
    const borrowed = { [field]: foreign[field] };
    for (const answer of [
      await owner.post(`${at}/entries`, { ...ENTRY, ...borrowed }),
      await owner.patch(`/entries/${scene.ownersEntry.id}`, { version: 1, ...borrowed }),
    ])
      expect(answer).toMatchObject({
        status: 400,
        body: { error: { fields: { [field]: expect.any(String) } } },
      });

    const filter = new URLSearchParams(borrowed);
    expect(await owner.listAll(`${at}/entries?${filter}`)).toEqual([]);
    expect((await owner.ok('GET', `${at}/totals?${filter}`)).count).toBe(0);
    expect(String(await owner.ok('GET', `${at}/export?${filter}`))).not.toContain('10.00');
    expect(await scene.isUntouched()).toBe(true);
  },
);

test("another fund's member cannot be given a role, removed or made the owner", async () => {
  for (const answer of [
    await owner.patch(`${at}/members/${foreign.memberId}`, { role: 'viewer' }),
    await owner.delete(`${at}/members/${foreign.memberId}`),
    await owner.post(`${at}/transfer`, { userId: foreign.memberId }),
  ])
    expect(outcome(answer)).toBe('404 not_found');
  expect((await scene.friend.ok('GET', `/funds/${scene.otherFund.id}`)).role).toBe('editor');
  expect(await scene.isUntouched()).toBe(true);
});

test("a new entry with the id of another fund's neither shows nor replaces it", async () => {
  const before = await owner.ok('GET', `/entries/${foreign.entryId}`);
  for (const person of [owner, scene.editor]) {
    const { body } = await person.post(`${at}/entries`, { ...ENTRY, id: foreign.entryId });
    expect(body).toEqual({ error: { code: 'taken', message: expect.any(String) } });
  }
  expect(await owner.ok('GET', `/entries/${foreign.entryId}`)).toEqual(before);
  expect(await scene.isUntouched()).toBe(true);
});

test('an edit cannot move an entry or a category to another fund, or give an entry another author', async () => {
  const here = await newScene(scene, 'active');
  const moved = { fundId: scene.otherFund.id, authorId: scene.viewer.id };
  const { entry } = await owner.ok('PATCH', `/entries/${here.editorsEntry.id}`, {
    version: 1,
    note: 'x',
    ...moved,
  });
  expect(entry).toMatchObject({ fundId: here.fund.id, authorId: scene.editor.id });
  const category = await owner.ok('PATCH', `/categories/${here.categoryId}`, { name: 'Meals', ...moved });
  expect(category.fundId).toBe(here.fund.id);
});
