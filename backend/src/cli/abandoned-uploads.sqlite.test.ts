import { expect, test } from 'vitest';
import { attachPhoto } from '../testing/installation';
import { serverForTests } from '../testing/server';
import { removeAbandonedUploads } from './abandoned-uploads';

const server = serverForTests();

test('a file whose upload was cut short goes after an hour, unless its receipt was stored', async () => {
  const { media } = server.services;
  const owner = await server.signUp();
  const { storageKey } = await attachPhoto(owner, await owner.addEntry(await owner.createFund()));
  // As a kill leaves them, after the commit and before it.
  for (const key of [storageKey, 'cut-short.jpg']) await media.put(key, Buffer.from('photo'));
  const kept = async () => {
    await removeAbandonedUploads(server.services);
    return [Boolean(await media.get(storageKey)), Boolean(await media.get('cut-short.jpg'))];
  };
  expect(await kept()).toEqual([true, true]);
  server.advanceClock(61 * 60_000);
  expect(await kept()).toEqual([true, false]);
  expect(await media.unconfirmedBefore(Infinity)).toEqual([]);
});
