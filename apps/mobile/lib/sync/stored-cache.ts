import type { Dashboard } from '@fundbook/shared';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { ChangeStore } from './change-store';
import type { Device } from '@/lib/platform/device';
import { firstPageOf, type Ledger } from './ledger';
import { DASHBOARD_KEY, fundKey, isKeptOffline, revisionIn } from './queries';

/** A cache of another format is simply read again from the server. */
const CACHE_FORMAT = 1;
/** A small part of AsyncStorage, even at three bytes a character: the rest is the queue's. */
const MOST_CHARACTERS = 600_000;
const SAVE_DELAY_MS = 400;

/** One account's copy of the server's data, for starting with no connection. */
export class StoredCache {
  private readonly key: string;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly client: QueryClient,
    private readonly store: ChangeStore,
    private readonly device: Device,
    userId: string,
  ) {
    this.key = `fundbook.cache.${userId}`;
  }

  async load(): Promise<void> {
    const json = (await this.device.storage.multiGet([this.key]))[0]?.[1];
    const stored: { format: number; reads: [QueryKey, unknown][] } | undefined = json
      ? JSON.parse(json)
      : undefined;
    if (stored?.format !== CACHE_FORMAT) return;
    for (const [queryKey, data] of stored.reads) {
      this.client.setQueryDefaults(queryKey, { gcTime: Infinity });
      this.client.setQueryData(queryKey, data);
    }
    await this.client.invalidateQueries({ refetchType: 'none' });
  }

  saveSoon(): void {
    if (this.isStopped) return;
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      // Left unsaved, the cache is only older; applied changes are then kept to be laid over it.
      this.save().catch(() => {});
    }, SAVE_DELAY_MS * this.device.pace);
  }

  erase(): Promise<void> {
    return this.device.storage.multiRemove([this.key]);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  /** Once the stored figures include an applied change, and all in memory do, the change can be forgotten. */
  private async save(): Promise<void> {
    const oldest = new Map<string, number>();
    const included = this.store.all.filter(({ fund, status }) => {
      if (!oldest.has(fund.id)) oldest.set(fund.id, this.oldestRevisionOf(fund.id));
      return status.state === 'applied' && status.revision <= (oldest.get(fund.id) ?? 0);
    });
    await this.device.storage.multiSet([[this.key, this.serialise()]]);
    await this.store.retire(included);
  }

  private oldestRevisionOf(fundId: string): number {
    const dashboard = this.client.getQueryData<Dashboard>(DASHBOARD_KEY);
    if (!dashboard) return -1;
    // A first read that is under way may have been answered before the change.
    const reads = this.client.getQueryCache().findAll({ queryKey: fundKey(fundId) });
    const revisions = reads.map(({ state }) =>
      state.data === undefined && state.fetchStatus === 'fetching' ? -1 : revisionIn(state.data),
    );
    revisions.push(dashboard.funds.find(({ id }) => id === fundId)?.revision);
    return Math.min(...revisions.filter((revision) => revision !== undefined));
  }

  /** Ledgers go last, so they are what is left out when there are very many funds. */
  private serialise(): string {
    const isLedger = (key: QueryKey) => key[2] === 'ledger';
    const reads = this.client
      .getQueriesData({ predicate: isKeptOffline })
      .filter(([, data]) => data !== undefined)
      .sort(([a], [b]) => Number(isLedger(a)) - Number(isLedger(b)) || a.length - b.length);
    let size = 0;
    const fitting = reads
      .map(([key, data]) => JSON.stringify([key, isLedger(key) ? firstPageOf(data as Ledger) : data]))
      .filter((json) => (size += json.length) <= MOST_CHARACTERS);
    return `{"format":${CACHE_FORMAT},"reads":[${fitting.join(',')}]}`;
  }
}
