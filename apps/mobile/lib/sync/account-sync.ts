import { hasCode, type Connection } from '@fundbook/api-client';
import type { Entry, Fund, LiveMessage } from '@fundbook/shared';
import { QueryClient } from '@tanstack/react-query';
import { ChangeStore } from './change-store';
import type { Device } from '@/lib/platform/device';
import { LiveConnection } from './live-connection';
import { Outbox } from './outbox';
import { isUnsent } from './pending-change';
import { ACCOUNT_KEY, CONVERSATIONS_KEY, DASHBOARD_KEY, createQueries } from './queries';
import { Refresher } from './refresher';
import { Sender } from './sender';
import { StoredCache } from './stored-cache';

interface SyncOptions {
  userId: string;
  origin: string;
  connection: Connection;
  device: Device;
  onFundLost(fund: Fund): void;
}

const RESUME_GAP_MS = 2000;

const isPassing = (error: unknown) => hasCode(error, 'internal', 'unavailable', 'rate_limited');

function createQueryClient(): QueryClient {
  // Requests are tried even when the device claims to be offline: failing at once beats waiting unseen, and
  // the live connection's return is what reads everything again.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode, retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode },
    },
  });
}

/** Everything that one account has on the device. Nothing in it is shared with another account. */
export async function startAccountSync({ userId, origin, connection, device, onFundLost }: SyncOptions) {
  const { api } = connection;
  const client = createQueryClient();
  const store = new ChangeStore(device, userId);
  const sender = new Sender(store, api, device);
  const queries = createQueries(api, sender);
  const cache = new StoredCache(client, store, device, userId);
  const refresher = new Refresher(client, queries, device, onFundLost);
  const outbox = new Outbox(store, sender, device, () => cache.erase());

  function hear(message: LiveMessage): void {
    if (message.type === 'ready') catchUp();
    else if (message.type === 'fund') void refresher.fundChanged(message.fundId);
    else if (message.type === 'removed') void refresher.refresh({ queryKey: DASHBOARD_KEY });
    else if (message.type === 'message')
      void refresher.refresh({ queryKey: CONVERSATIONS_KEY }, { atOnce: true });
    else if (message.type === 'account') void refresher.refresh({ queryKey: ACCOUNT_KEY });
  }

  function catchUp(): void {
    sender.wake();
    void refresher.catchUp();
  }

  let resuming: ReturnType<typeof setTimeout> | undefined;
  let resumedAt = 0;
  /** Spaced out, because a network that passes some requests and drops others comes back after every one. */
  function resume(): void {
    clearTimeout(resuming);
    resuming = setTimeout(
      () => {
        resumedAt = Date.now();
        live.restart();
        catchUp();
      },
      Math.max(0, resumedAt + RESUME_GAP_MS * device.pace - Date.now()),
    );
  }

  // With no live connection, each try at one also reads the dashboard. That tells whether the server is away,
  // and keeps the figures moving behind a proxy that passes no WebSockets.
  const live = new LiveConnection(
    origin,
    connection,
    hear,
    () => void refresher.refresh({ queryKey: DASHBOARD_KEY }),
  );

  await Promise.all([store.load(), cache.load().catch(() => {})]);
  const stored = client.getQueryData(queries.dashboard.queryKey);
  if (stored) refresher.noteDashboard(stored, { isFromServer: false });

  const unsubscribes = [
    client.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return;
      if (event.action.type === 'error' && isPassing(event.action.error))
        void refresher.retryLater(event.query);
      if (event.action.type !== 'success') return;
      if (event.query.queryKey[0] === DASHBOARD_KEY[0])
        refresher.noteDashboard(event.query.state.data, { isFromServer: true });
      cache.saveSoon();
    }),
    // Whatever the server's answer to a change, the fund is not as the device last read it.
    store.state.subscribe((changes, before) => {
      const wasWaiting = new Set(
        before.filter(({ status }) => status.state === 'waiting').map(({ id }) => id),
      );
      const answered = changes.filter(({ id, status }) => status.state !== 'waiting' && wasWaiting.has(id));
      for (const fundId of new Set(answered.map(({ fund }) => fund.id))) void refresher.fundChanged(fundId);
    }),
  ];
  live.wake();
  sender.wake();

  return {
    api,
    client,
    queries,
    refresher,
    outbox,
    changes: store.state,
    readExactly: <T>(read: () => Promise<T>) => sender.readExactly(read),
    noteOvertaken: (entry: Entry) => sender.noteOvertaken([entry]),
    unsentCount: () => store.all.filter(isUnsent).length,
    /** On reconnecting, and on returning to the app. */
    resume,
    stop(): void {
      clearTimeout(resuming);
      for (const unsubscribe of unsubscribes) unsubscribe();
      for (const part of [live, sender, refresher, cache]) part.stop();
      connection.close();
      store.close();
      client.clear();
    },
    /** The queue stays, to be sent at the next sign-in, unless the account itself has gone. */
    async erase({ queueToo }: { queueToo: boolean }): Promise<void> {
      await cache.erase();
      await store.remove(queueToo ? store.all : store.all.filter((change) => !isUnsent(change)));
    },
  };
}

export type AccountSync = Awaited<ReturnType<typeof startAccountSync>>;
