import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { readSettings } from '../../config/settings';
import { PASSWORD, signUpPerson } from '../../testing/client';
import { attachPhoto, newInstallation } from '../../testing/installation';
import { LISTING } from '../../testing/market';
import { NO_PROGRESS } from '../progress';
import { copyTo } from './copy-to';

const refused = (message) => ({ code: 1, stderr: expect.stringContaining(message) });

test('an installation is the same on PostgreSQL, and a copy that is not leaves nothing behind', async () => {
  const [site, target] = [await newInstallation({ DATABASE_URL: '' }), await newInstallation()];
  const { DATABASE_URL } = target.env;
  const copy = (url = DATABASE_URL) => copyTo(readSettings(site.env), url, NO_PROGRESS);
  const server = await site.start();
  const [owner, member] = [await signUpPerson(server.origin), await signUpPerson(server.origin, 'بلال')];
  const fund = await owner.createFund();
  await owner.admit(fund, member);
  const receipt = await attachPhoto(
    member,
    await member.addEntry(fund, { beneficiary: 'NULL', note: '{"a\\",\n😀}' }),
  );
  // Their sum is past what a float holds exactly.
  await Promise.all(Array.from({ length: 101 }, () => owner.addEntry(fund, { amount: '999999999999.99' })));
  await owner.ok('POST', `/funds/${fund.id}/dues`, {
    name: 'Dues',
    every: 'month',
    startsOn: '2026-01-01',
    rates: [{ personId: member.id, amount: '5' }],
  });
  const listing = await owner.ok('POST', '/listings', LISTING);
  const paths = [
    ...['', '/entries?limit=200', '/activity', '/people?today=2027-01-05', '/reports?group=member'].map(
      (path) => `/funds/${fund.id}${path}`,
    ),
    `/listings/${listing.id}`,
    `/receipts/${receipt.id}`,
  ];
  const readAll = (client) => Promise.all(paths.map((path) => client.ok('GET', path)));
  const before = await readAll(owner);
  expect(await site.run('copy-to', DATABASE_URL)).toMatchObject(refused('Stop it first'));
  await server.stop();
  await expect(copy('fundbook')).rejects.toThrow('must start with postgres://');

  const onTarget = (statement) => target.withDatabase((db) => sql.raw(statement).execute(db));
  await onTarget(`
    create function spoil() returns trigger language plpgsql as 'begin new.note = null; return new; end';
    create trigger spoil before insert on entries for each row execute function spoil()`);
  await expect(copy()).rejects.toThrow('"entries" differs');
  await onTarget('drop function spoil cascade; create table recipes (name text)');
  await expect(copy()).rejects.toThrow('it has "recipes"');
  await onTarget('drop table recipes');

  expect(await site.run('copy-to', DATABASE_URL)).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('102 entries and 1 image: no problems'),
  });
  await expect(copy()).rejects.toThrow('not empty');
  const moved = (await site.start({ DATABASE_URL })).as(owner);
  expect(await readAll(moved)).toEqual(before);
  await moved.ok('POST', '/auth/signin', { identifier: owner.identifier, password: PASSWORD });
  await moved.ok('POST', `/funds/${fund.id}/entries`, { kind: 'income', amount: '1', date: '2027-01-06' });
});
