import { expect, test } from 'vitest';
import { signUpPerson } from '../../testing/client';
import { duesFund } from '../../testing/dues';
import { newInstallation } from '../../testing/installation';

test('dues and a merge pass, and whatever names a lost person is reported', async () => {
  const site = await newInstallation();
  const { origin } = await site.start();
  const server = { signUp: (name) => signUpPerson(origin, name) };
  const {
    owner,
    at,
    ids: [flat, twin],
    setUp,
    charge,
    pay,
  } = await duesFund(server, ['Flat 1', 'Flat one']);
  await setUp([{ personId: twin, amount: '50' }]);
  await charge(twin, '200', '2027-02-10');
  await pay(twin, '50', '2027-01-05', { placeId: twin });
  await owner.ok('POST', `${at}/people/${twin}/merge`, { into: flat });
  expect(await site.run('check')).toMatchObject({ code: 0 });

  await site.withDatabase((db) => db.deleteFrom('people').execute());
  const { code, stdout } = await site.run('check');
  for (const things of ['entries', 'rates', 'charges'])
    expect(stdout).toContain(`some ${things} name ${flat}`);
  expect(stdout).toContain(`member ${owner.id} is none of its people`);
  expect(code).toBe(1);
});
