import { expect, test } from 'vitest';
import { serverForTests } from '../../testing/server';
import { outcome, sharedFund, signUpMany } from '../../testing/sharing';

const server = serverForTests();

test('members are listed with what was paid in and out as theirs, whoever recorded it', async () => {
  const { owner, fund, at, members } = await sharedFund(server, 'editor', 'viewer');
  const [editor, viewer] = members;
  await owner.addEntry(fund, { kind: 'income', amount: '350.00', memberId: viewer.id });
  await editor.addEntry(fund, { amount: '20.25' });
  const moved = await editor.addEntry(fund, { amount: '7.00' });
  await editor.ok('PATCH', `/entries/${moved.id}`, { version: 1, memberId: viewer.id });
  const deleted = await owner.addEntry(fund);
  await owner.ok('DELETE', `/entries/${deleted.id}?version=1`);

  expect(await viewer.listAll(`${at}/members?limit=2`)).toMatchObject([
    { userId: owner.id, displayName: 'Amina', role: 'owner', paidIn: '0.00', paidOut: '0.00', leftAt: null },
    { userId: editor.id, role: 'editor', paidIn: '0.00', paidOut: '20.25' },
    { userId: viewer.id, role: 'viewer', paidIn: '350.00', paidOut: '7.00' },
  ]);
});

test('a member who left keeps their name and figures, and can still be named in an entry', async () => {
  const { owner, fund, at, members } = await sharedFund(server, 'editor');
  const [member] = members;
  await member.addEntry(fund);
  await member.ok('DELETE', `${at}/members/${member.id}`);
  await owner.addEntry(fund, { memberId: member.id });

  expect((await owner.ok('GET', at)).memberCount).toBe(1);
  expect(await member.listAll('/funds')).toEqual([]);
  expect(await owner.listAll(`${at}/members?former=true`)).toMatchObject([
    { displayName: 'Member 1', paidOut: '20.00', leftAt: expect.any(String) },
  ]);
  expect(await owner.listAll(`${at}/entries?memberId=${member.id}`)).toMatchObject([
    { authorName: 'Amina', memberName: 'Member 1' },
    { authorName: 'Member 1', memberName: 'Member 1' },
  ]);
  for (const answer of [
    await owner.delete(`${at}/members/${member.id}`),
    await owner.patch(`${at}/members/${member.id}`, { role: 'viewer' }),
    await owner.post(`${at}/transfer`, { userId: member.id }),
  ])
    expect(outcome(answer)).toBe('404 not_found');
});

test('a demoted editor can no longer change even their own entry', async () => {
  const { owner, fund, at, members } = await sharedFund(server, 'editor');
  const entry = await members[0].addEntry(fund);
  expect(await owner.ok('PATCH', `${at}/members/${members[0].id}`, { role: 'viewer' })).toMatchObject({
    role: 'viewer',
  });
  expect(outcome(await members[0].patch(`/entries/${entry.id}`, { version: 1, note: 'x' }))).toBe(
    '403 forbidden',
  );
});

test('ownership moves only by transfer, after which the former owner is an editor and can leave', async () => {
  const { owner, at, members, roles } = await sharedFund(server, 'viewer');
  const [heir] = members;
  const leave = (person) => person.delete(`${at}/members/${person.id}`);
  expect(outcome(await owner.patch(`${at}/members/${heir.id}`, { role: 'owner' }))).toBe('400 invalid');
  expect(outcome(await owner.patch(`${at}/members/${owner.id}`, { role: 'editor' }))).toBe(
    '409 transfer_required',
  );
  expect(outcome(await owner.post(`${at}/transfer`, { userId: owner.id }))).toBe('400 invalid');
  expect((await leave(owner)).body.error).toEqual({
    code: 'transfer_required',
    message: expect.stringContaining('Transfer'),
  });

  expect(await owner.ok('POST', `${at}/transfer`, { userId: heir.id })).toMatchObject({
    ownerId: heir.id,
    role: 'editor',
  });
  expect(await roles()).toEqual({ [owner.id]: 'editor', [heir.id]: 'owner' });
  expect(outcome(await owner.get(`${at}/invites`))).toBe('403 forbidden');
  expect(outcome(await leave(owner))).toBe('204');
  expect((await leave(heir)).body.error.message).toContain('Delete the fund');
});

test('the owner can add only someone with whom they now share another fund, and who never left this one', async () => {
  const { owner, at, members } = await sharedFund(server, 'editor', 'editor');
  const [present, left] = members;
  const [friend, formerFriend, stranger] = await signUpMany(server, 3);
  const other = await owner.createFund({ name: 'Roof' });
  for (const person of [friend, formerFriend, left, present]) await owner.admit(other, person);
  await formerFriend.ok('DELETE', `/funds/${other.id}/members/${formerFriend.id}`);
  await left.ok('DELETE', `${at}/members/${left.id}`);
  const add = (userId) => owner.post(`${at}/members`, { userId, role: 'viewer' });

  expect(await owner.listAll(`${at}/candidates`)).toEqual([
    { userId: friend.id, displayName: 'Amina', fundName: 'Roof' },
  ]);
  for (const userId of [stranger.id, formerFriend.id, left.id, friend.identifier, 'nobody']) {
    expect((await add(userId)).body).toEqual({
      error: { code: 'not_found', message: 'This person was not found.' },
    });
  }
  expect(outcome(await add(present.id))).toBe('409 taken');
  expect(await add(friend.id)).toMatchObject({ status: 201, body: { userId: friend.id, role: 'viewer' } });
  expect(await friend.ok('GET', at)).toMatchObject({ role: 'viewer', memberCount: 3 });
  expect(await owner.listAll(`${at}/candidates`)).toEqual([]);
});

test('someone with no display name yet is not shown by their identifier', async () => {
  const { owner, at, invite } = await sharedFund(server);
  const { accessToken } = await server.anonymous.ok('POST', '/auth/signup', {
    identifier: 'unnamed',
    password: 'long enough',
  });
  await server.as(accessToken).ok('POST', `/invites/${await invite()}/join`);
  expect((await owner.listAll(`${at}/members`))[1].displayName).toBe('New member');
});
