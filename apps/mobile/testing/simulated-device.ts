import { Connection } from '@fundbook/api-client';
import { getAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import { startAccountSync } from '@/lib/sync/account-sync';
import { viewDashboard } from '@/lib/sync/dashboard-view';
import { viewLedger } from '@/lib/sync/ledger';
import { isUnsent } from '@/lib/sync/pending-change';

/** Counts the connections that the server has greeted. */
const greetings = { count: 0 };
vi.stubGlobal(
  'WebSocket',
  class extends WebSocket {
    constructor(url) {
      super(url);
      this.once('message', () => greetings.count++);
    }
  },
);
const realAdapter = getAdapter('http');

export const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 10 });

/** A reply that the server might give, made without troubling it. */
export function cannedError(config, status, code, headers = {}) {
  return {
    config,
    status,
    data: { error: { code, message: `Refused: ${code}` } },
    headers: { 'content-type': 'application/json', ...headers },
  };
}

/**
 * The app's real syncing on storage in memory, talking to a real server. Set `network` to meddle with each
 * request; it is given the request and the function that sends it. A `scripted` one has its own transport and ids.
 */
export async function simulatedDevice(
  origin,
  person,
  fund,
  { stored = new Map(), images = new Map(), onChange = () => {}, scripted = undefined } = {},
) {
  let tokens = person;
  const greetedBefore = greetings.count;
  const device = {
    stored,
    images,
    storageLimit: Infinity,
    network: (_config, send) => send(),
    goOffline: () => (device.network = () => Promise.reject(new Error('Network Error'))),
    goOnline() {
      device.network = (_config, send) => send();
      device.sync.resume();
    },
    changes: () => device.sync.changes.getState(),
    unsent: () => device.changes().filter(isUnsent),
    fundView: () => device.sync.views.of(fund.id),
    view: (today = '2027-01-06') => viewDashboard(device.sync.views.all(), today, 'USD'),
    balance: () => device.view().funds.find(({ id }) => id === fund.id)?.balance,
    lines: () => viewLedger(device.fundView(), {}),
    entry: (id) => device.fundView().entries.find((entry) => entry.id === id),
    isFundStored: () => stored.has(`fundbook.cache.${person.id}.${fund.id}`),
    async untilLive() {
      await vi.waitUntil(() => greetings.count > greetedBefore, { timeout: 60_000 });
      await device.sync.feed.read();
    },
    add(fields, receipts) {
      const blank = {
        kind: 'expense',
        amount: '10.00',
        date: '2027-01-05',
        categoryId: null,
        categoryName: null,
        lineItems: [],
      };
      const content = {
        ...blank,
        memberId: person.id,
        memberName: '',
        beneficiary: null,
        invoiceNo: null,
        note: null,
        ...fields,
      };
      return device.sync.outbox.addEntry(
        fund,
        { id: person.id, name: person.displayName },
        content,
        receipts,
      );
    },
    edit: (id, fields, receipts) =>
      device.sync.outbox.editEntry(fund, device.entry(id), { ...device.entry(id), ...fields }, receipts),
    remove: (id) => device.sync.outbox.deleteEntry(fund, device.entry(id)),
    /** Kills the app: whatever it was doing reaches storage no more. */
    async restart() {
      device.kill();
      await start();
    },
  };

  async function start() {
    let isAlive = true;
    const whileAlive = (work) => async (argument) => void (isAlive && work(argument));
    const storage = {
      getAllKeys: async () => [...stored.keys()],
      multiGet: async (keys) => keys.map((key) => [key, stored.get(key) ?? null]),
      multiRemove: whileAlive((keys) => keys.forEach((key) => stored.delete(key))),
      multiSet: whileAlive((pairs) => {
        if ([...new Map([...stored, ...pairs]).values()].join('').length > device.storageLimit)
          throw new Error('Full');
        for (const [key, value] of pairs) stored.set(key, value);
      }),
    };
    const vault = {
      keep: async (id, bytes) => void images.set(id, bytes),
      upload: async (id, send) => send(new Blob([images.get(id)])),
      discard: whileAlive((id) => images.delete(id)),
    };
    const connection = new Connection({
      origin,
      userId: person.id,
      tokens,
      adapter: (config) => device.network(config, () => (scripted?.adapter ?? realAdapter)(config)),
      onRenewed: async (renewed) => void (tokens = renewed),
      onEnded: () => {},
    });
    const openTabChannel = () => ({ tell() {}, close() {} });
    const parts = {
      storage,
      images: vault,
      newId: scripted?.newId ?? randomUUID,
      openTabChannel,
      pace: scripted ? 1 : 0.005,
    };
    const sync = await startAccountSync({
      userId: person.id,
      origin,
      connection,
      device: parts,
      onFundLost: () => {},
    });
    device.sync = sync;

    const stops = [
      sync.changes.subscribe(() => onChange(device)),
      sync.client.getQueryCache().subscribe(() => onChange(device)),
    ];
    device.kill = () => {
      isAlive = false;
      stops.forEach((stop) => stop());
      sync.stop();
    };
    onChange(device);
  }

  await start();
  onTestFinished(() => device.kill());
  if (!scripted) await eventually(() => [device.lines(), device.balance()]);
  return device;
}
