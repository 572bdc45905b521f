import { hasCode, type FundbookApi } from '@fundbook/api-client';
import {
  DAYS_SET_BACK,
  FEED_LIMITS,
  feedRoutes,
  localDayOf,
  shiftDay,
  type Feeds,
  type Fund,
  type FundChanges,
} from '@fundbook/shared';
import { createStore } from 'zustand/vanilla';
import type { Device } from '@/lib/platform/device';
import type { ChangeStore } from './change-store';
import { markApplied, markOutdatedChanges } from './outcomes';
import { entryIdsOf, isEntryChange, isUnsent, touchesFund, type PendingChange } from './pending-change';
import { advancedReplica, startedReplica, type Replica } from './replica';
import type { Replicas } from './replicas';

interface FeedListener {
  /** There are no `changes` when the replica was started afresh. */
  onFundChanged(replica: Replica, changes?: FundChanges): void;
  onFundLost(fund: Fund): void;
  /** The queue has learnt which changes the server has, so others may be due. */
  onChangesSettled(): void;
}

/** The least time between two reads, so that a burst of changes stays within the request limit. */
const GAP_MS = 400;
const RETRY_MS = 4000;
/** More changes than the sender gets through while one read is under way. */
const NEXT_TO_SEND = 100;

const tookEffect = ({ status }: PendingChange) => status.state === 'applied' && status.revision > 0;

/** What a fund that starts afresh must tell, so that each queued change is counted once. */
function questionsAbout(changes: PendingChange[]) {
  const unsent = changes.filter(isUnsent);
  const keys = [
    ...unsent.filter(({ inDoubt }) => inDoubt),
    ...unsent.slice(0, NEXT_TO_SEND),
    ...changes.filter(tookEffect),
  ].map(({ id }) => id);
  const amended = changes
    .filter(isEntryChange)
    .flatMap((change) => (change.payload.before ? entryIdsOf(change) : []));
  return {
    keys: [...new Set(keys)].slice(0, FEED_LIMITS.keys),
    entryIds: [...new Set(amended)].slice(0, FEED_LIMITS.entryIds),
  };
}

/** Keeps the replicas level with the server, from live messages and, where those do not suffice, one request. */
export class FeedReader {
  readonly status = createStore<{ error: Error | null; isReading: boolean }>(() => ({
    error: null,
    isReading: false,
  }));
  private running: Promise<unknown> = Promise.resolve();
  private next: Promise<void> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastReadAt = 0;
  /** The revision that each fund is known to have reached. */
  private readonly awaited = new Map<string, number>();
  /** Until a read has checked the markers, the server may be one that was restored from a backup. */
  private uncheckedConnections = 0;
  private isStopped = false;

  constructor(
    private readonly api: FundbookApi,
    private readonly replicas: Replicas,
    private readonly store: ChangeStore,
    private readonly device: Device,
    private readonly listener: FeedListener,
  ) {}

  /** Resolves after a read that began after this call. Callers share it. */
  read(): Promise<void> {
    this.next ??= this.running.then(() => {
      this.next = undefined;
      return this.readReportingStatus();
    });
    this.running = this.next.catch(() => {});
    return this.next;
  }

  /** Reads soon, unless by then a live message has brought the fund to this revision. */
  expect(fundId: string, revision: number, waitMs = 0): void {
    this.awaited.set(fundId, Math.max(revision, this.awaited.get(fundId) ?? 0));
    if (this.isStopped) return;
    const wait = Math.max(waitMs, Math.min(GAP_MS, this.lastReadAt + GAP_MS - Date.now()));
    this.timer ??= setTimeout(() => {
      const isBehind = [...this.awaited].some(
        ([id, awaited]) => (this.replicas.of(id)?.fund.revision ?? 0) < awaited,
      );
      this.timer = undefined;
      this.awaited.clear();
      if (isBehind) void this.read();
    }, wait * this.device.pace);
  }

  readSoon(waitMs?: number): void {
    this.expect('', Infinity, waitMs);
  }

  /** The live connection is new, and changes may have been missed. */
  connected(): void {
    this.uncheckedConnections++;
    void this.read();
  }

  hear(fundId: string, revision: number, changes?: FundChanges): void {
    const replica = this.replicas.of(fundId);
    if (!changes || !replica || changes.since > replica.fund.revision || this.uncheckedConnections > 0) {
      return this.expect(fundId, revision);
    }
    // A message tells of one fund. A read brings both sides of a move between two, from one snapshot.
    const isHalf = changes.steps.some(
      ({ after: { moveId, otherSide } }) =>
        moveId && otherSide && otherSide.fundId !== fundId && this.replicas.of(otherSide.fundId),
    );
    if (isHalf) return this.expect(fundId, revision);
    this.apply({ changed: [changes], gone: [], applied: [] }, []);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async readReportingStatus(): Promise<void> {
    const checking = this.uncheckedConnections;
    this.status.setState({ isReading: true });
    try {
      await this.readUntilLevel();
      this.uncheckedConnections -= checking;
      this.status.setState({ isReading: false, error: null });
    } catch (error) {
      this.status.setState({
        isReading: false,
        error: error instanceof Error ? error : new Error(String(error)),
      });
      if (!hasCode(error, 'unauthenticated')) this.readSoon(RETRY_MS);
      throw error;
    }
  }

  private async readUntilLevel(): Promise<void> {
    /** A first read can take several answers, and a total of only some funds must not be shown. */
    const started: Replica[] = [];
    for (let hasMore = true; hasMore && !this.isStopped;) {
      this.lastReadAt = Date.now();
      const today = localDayOf(new Date());
      const held = [...(this.replicas.all ?? []), ...started];
      // Totals that were chosen under a clock that was far ahead lack today's. The fund's id is no valid marker.
      const markers = held.map(({ fund, marker, totalsDay }) =>
        totalsDay > shiftDay(today, DAYS_SET_BACK) ? fund.id : marker,
      );
      const asked = questionsAbout(this.store.all);
      const askedAbout = new Set(this.store.all.map(({ id }) => id));
      const confirmed = this.store.all.filter(
        (change) => tookEffect(change) && asked.keys.includes(change.id),
      );
      const feeds = await this.api.call(feedRoutes.ofAllFunds, { body: { today, markers, ...asked } });
      if (this.isStopped) return;

      // A change made since the question needs another, even if it is applied: the answer may be older still.
      const isAnsweredFor = (change: PendingChange) =>
        isUnsent(change) && change.inDoubt ? asked.keys.includes(change.id) : askedAbout.has(change.id);
      const isUsable = feeds.started.every(
        ({ fund: { id } }) =>
          this.replicas.of(id)?.marker === held.find(({ fund }) => fund.id === id)?.marker &&
          this.store.all.every((change) => !touchesFund(change, id) || isAnsweredFor(change)),
      );
      // All of an answer is used or none, or one fund could pass a move without the other.
      if (!isUsable) continue;
      this.resendLost(confirmed, feeds);
      started.push(...feeds.started.map((start) => startedReplica(start, today)));
      hasMore = feeds.hasMore;
      if (this.replicas.all || !hasMore) this.apply(feeds, started.splice(0), asked.keys);
    }
  }

  /** A server that denies a change which it once confirmed has been restored from a backup. */
  private resendLost(confirmed: PendingChange[], { applied, gone }: Feeds): void {
    const known = new Set(applied.map(({ key }) => key));
    const lost = confirmed.flatMap(({ id, fund }) => (known.has(id) || gone.includes(fund.id) ? [] : id));
    if (lost.length > 0) void this.store.reopen(lost).then(() => this.listener.onChangesSettled());
  }

  /** The queue learns what the server has before the replicas do, so that no change is ever counted twice. */
  private apply(
    { changed, gone, applied }: Omit<Feeds, 'started' | 'hasMore'>,
    started: Replica[],
    askedKeys: string[] = [],
  ): void {
    for (const { key, revision } of [...applied, ...changed.flatMap((changes) => changes.applied)]) {
      void markApplied(this.store, key, revision);
    }
    const advanced = changed.flatMap((changes) => {
      const replica = this.replicas.of(changes.fund.id);
      const isNews = replica && changes.fund.revision > replica.fund.revision;
      return isNews ? { changes, replica: advancedReplica(replica, changes, localDayOf(new Date())) } : [];
    });
    const lost = gone.flatMap((id) => this.replicas.of(id)?.fund ?? []);
    this.replicas.put([...started, ...advanced.map(({ replica }) => replica)], gone);

    const touched = [
      ...started.flatMap(({ entries }) => entries),
      ...advanced.flatMap(({ changes }) => changes.items),
    ];
    markOutdatedChanges(this.store, touched, askedKeys);
    for (const replica of started) this.listener.onFundChanged(replica);
    for (const { replica, changes } of advanced) this.listener.onFundChanged(replica, changes);
    if (applied.length > 0) this.listener.onChangesSettled();
    for (const fund of lost) this.listener.onFundLost(fund);
  }
}
