import { hasCode, type Connection } from '@fundbook/api-client';
import type { Fund, LiveMessage } from '@fundbook/shared';
import { QueryClient } from '@tanstack/react-query';
import { ChangeStore } from './change-store';
import type { Device } from '@/lib/platform/device';
import { FeedReader } from './feed-reader';
import { FundReader } from './fund-reader';
import { createFundViews } from './fund-views';
import { LiveConnection } from './live-connection';
import { Outbox } from './outbox';
import { markOutdatedChanges } from './outcomes';
import { isStuck, isUnsent } from './pending-change';
import { ACCOUNT_KEY, CONVERSATIONS_KEY, fundKey } from './queries';
import { reviewPhotos } from './queued-photos';
import { Refresher } from './refresher';
import { ReplicaStorage } from './replica-storage';
import { Replicas } from './replicas';
import { Sender } from './sender';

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
  const replicas = new Replicas(client);
  const storage = new ReplicaStorage(replicas, store, device, userId);
  const views = createFundViews(replicas, store);
  const refresher = new Refresher(client, device, () => feed.read());
  const feed: FeedReader = new FeedReader(api, replicas, store, device, {
    onFundChanged: (replica, changes) => refresher.follow(replica, changes),
    onChangesSettled: () => sender.wake(),
    onFundLost(fund) {
      client.removeQueries({ queryKey: fundKey(fund.id) });
      onFundLost(fund);
    },
  });
  const reader = new FundReader(api, replicas, feed);
  const sender = new Sender(store, api, feed, replicas, device);
  const outbox = new Outbox(store, sender, feed, device, storage);

  function hear(message: LiveMessage): void {
    if (message.type === 'ready') {
      feed.connected();
      catchUp();
    } else if (message.type === 'fund') feed.hear(message.fundId, message.revision, message.changes);
    else if (message.type === 'removed') feed.readSoon();
    else if (message.type === 'message')
      void refresher.refresh({ queryKey: CONVERSATIONS_KEY }, { atOnce: true });
    else if (message.type === 'account') void refresher.refresh({ queryKey: ACCOUNT_KEY });
  }

  function catchUp(): void {
    sender.wake();
    // What belongs to a fund follows the feed.
    void refresher.refresh({
      predicate: ({ queryKey, state }) => queryKey[0] !== 'fund' || state.error !== null,
    });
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
        feed.readSoon();
        catchUp();
      },
      Math.max(0, resumedAt + RESUME_GAP_MS * device.pace - Date.now()),
    );
  }

  // With no live connection, each try at one also reads the feed. That tells whether the server is away,
  // and keeps the figures moving behind a proxy that passes no WebSockets.
  const live = new LiveConnection(origin, connection, hear, () => feed.readSoon());

  await Promise.all([store.load(), storage.load()]);
  const unsubscribes = [
    client.getQueryCache().subscribe((event) => {
      const hasFailed =
        event.type === 'updated' && event.action.type === 'error' && isPassing(event.action.error);
      if (hasFailed) void refresher.retryLater(event.query);
    }),
    replicas.subscribe(() => storage.saveSoon()),
    store.state.subscribe((changes, before) => {
      storage.saveSoon();
      // A form may have been opened before someone else's change to its entry arrived.
      const fundId = changes.length > before.length && changes.at(-1)?.fund.id;
      if (fundId) markOutdatedChanges(store, replicas.of(fundId)?.entries ?? []);
      // A conflict can end by itself, which frees what it held back.
      if (changes.filter(isStuck).length < before.filter(isStuck).length) sender.wake();
    }),
    views.subscribe(() => reviewPhotos(store, views.all) && sender.wake()),
    feed.status.subscribe(({ isReading, error }) => {
      if (!isReading && !error) void reader.fill(() => storage.fundWithRoom());
    }),
  ];
  reviewPhotos(store, views.all);
  void feed.read();
  live.wake();
  sender.wake();

  return {
    api,
    client,
    views,
    feed,
    reader,
    refresher,
    outbox,
    changes: store.state,
    unreadable: store.unreadable,
    discardUnreadable: (key: string) => store.discardUnreadable([key]),
    unsentCount: () => store.all.filter(isUnsent).length,
    /** On reconnecting, and on returning to the app. */
    resume,
    stop(): void {
      clearTimeout(resuming);
      for (const unsubscribe of unsubscribes) unsubscribe();
      for (const part of [live, sender, feed, refresher, storage, views]) part.stop();
      connection.close();
      store.close();
      client.clear();
    },
    /** The queue stays, to be sent at the next sign-in, unless the account itself has gone. */
    async erase({ queueToo }: { queueToo: boolean }): Promise<void> {
      await storage.erase();
      if (queueToo) await store.discardUnreadable(store.unreadable.getState().map(({ key }) => key));
      await store.remove(queueToo ? store.all : store.all.filter((change) => !isUnsent(change)));
    },
  };
}

export type AccountSync = Awaited<ReturnType<typeof startAccountSync>>;
