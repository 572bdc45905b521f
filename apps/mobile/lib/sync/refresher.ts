import type { FundChanges } from '@fundbook/shared';
import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';
import * as z from 'zod';
import type { Device } from '@/lib/platform/device';
import { fundKey } from './queries';
import { canFollow, type Replica } from './replica';

/** The least time between two reads of one thing, so that a burst of changes stays within the request limit. */
const GAP_MS = 1500;
const RETRY_MS = 4000;

const asOfSchema = z.object({ revision: z.int() });

/** Reads again what screens show beside the replicas, such as Activity and messages. */
export class Refresher {
  private readonly due = new Map<Query, Promise<void>>();
  private readonly lastRead = new WeakMap<Query, number>();
  private readonly pauses = new Set<ReturnType<typeof setTimeout>>();
  private isStopped = false;

  constructor(
    private readonly client: QueryClient,
    private readonly device: Device,
    private readonly readFeed: () => Promise<void>,
  ) {}

  /** Reads again what is on screen, and marks the rest to be read when it is next shown. */
  async refresh(filters: QueryFilters, { atOnce = false } = {}): Promise<void> {
    await Promise.all(
      this.client
        .getQueryCache()
        .findAll(filters)
        .map((query) => this.refreshOne(query, atOnce)),
    );
  }

  /** Resolves when the fund's replica and its open screens show what the server has now. */
  async fundChanged(fundId: string, options?: { atOnce: boolean }): Promise<void> {
    await this.readFeed().catch(() => {});
    await this.refresh({ queryKey: fundKey(fundId) }, options);
  }

  /** Reads again only what the replica's steps cannot bring up to date. */
  follow(replica: Replica, changes: FundChanges | undefined): void {
    function isOutdated({ state, meta }: Query): boolean {
      if (!changes) return true;
      const revision = asOfSchema.safeParse(state.data).data?.revision;
      return revision === undefined ? (meta?.changedBy?.(changes) ?? true) : !canFollow(replica, revision);
    }
    void this.refresh({ queryKey: fundKey(replica.fund.id), predicate: isOutdated });
  }

  /** Nothing else would read it again, and its old figures would pass for current. */
  async retryLater({ queryKey }: Query): Promise<void> {
    await this.pause(RETRY_MS);
    if (!this.isStopped) await this.refresh({ queryKey, exact: true });
  }

  stop(): void {
    this.isStopped = true;
    this.pauses.forEach(clearTimeout);
  }

  private refreshOne(query: Query, atOnce: boolean): Promise<void> {
    const read = async () => {
      if (!atOnce) await this.pause((this.lastRead.get(query) ?? 0) + GAP_MS - Date.now());
      // A read under way may predate the change. Cancelling it instead would starve the screen in a burst.
      await query.promise?.catch(() => {});
      this.due.delete(query);
      if (this.isStopped) return;
      this.lastRead.set(query, Date.now());
      await this.client.invalidateQueries(
        { queryKey: query.queryKey, exact: true },
        { cancelRefetch: false },
      );
    };
    const reading = (!atOnce && this.due.get(query)) || read();
    this.due.set(query, reading);
    return reading;
  }

  private async pause(ms: number): Promise<void> {
    if (ms <= 0 || this.isStopped) return;
    await new Promise((resolve) => {
      const timer = setTimeout(() => resolve(this.pauses.delete(timer)), ms * this.device.pace);
      this.pauses.add(timer);
    });
  }
}
