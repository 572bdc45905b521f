import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';

// What the tabs of one browser share.
const stored = vi.hoisted(() => new Map());
const held = new Set();

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => stored.get(key),
    setItem: async (key, value) => stored.set(key, value),
    removeItem: async (key) => stored.delete(key),
    getAllKeys: async () => [...stored.keys()],
  },
}));
vi.mock('./ids', () => ({ newId: randomUUID }));
vi.mock('./image-vault', () => ({}));
vi.mock('./photo-copies', () => ({ dropPhotoCopy() {} }));
vi.stubGlobal('isSecureContext', true);
vi.stubGlobal('navigator', {
  locks: {
    query: async () => ({ held: [...held] }),
    async request(name, _options, work) {
      const lock = { name };
      held.add(lock);
      await work();
      held.delete(lock);
    },
  },
});

async function newTab() {
  vi.resetModules();
  const otherTabs = await import('./other-tabs.web');
  vi.doMock('./other-tabs', () => otherTabs);
  const { DraftSlot, latestDraftAddress } = await import('./drafts');
  return { form: new DraftSlot('user', '/entry/new'), reminder: () => latestDraftAddress('user') };
}

test('a draft that one tab has open is neither restored nor replaced by another', async () => {
  const [first, second, third] = [await newTab(), await newTab(), await newTab()];
  const draft = { fields: { amount: '50' }, photos: [] };
  await first.form.open();
  first.form.keep(draft);
  await expect.poll(() => stored.size).toBe(1);

  expect([await second.reminder(), await second.form.open()]).toEqual([undefined, undefined]);
  second.form.keep({ fields: { amount: '7' }, photos: [] });
  first.form.close();
  await expect.poll(third.reminder).toBe('/entry/new');
  expect(await third.form.open()).toEqual(draft);
});
