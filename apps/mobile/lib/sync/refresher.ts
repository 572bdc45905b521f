import type { Dashboard, Fund } from '@fundbook/shared';
import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';
import type { Device } from '@/lib/platform/device';
import { DASHBOARD_KEY, fundKey, isKeptOffline, revisionIn, type Queries } from './queries';

/** The least time between two reads of one thing, so that a burst of changes stays within the request limit. */
const GAP_MS = { figures: 400, other: 1500, afterFailure: 4000, betweenFunds: 200 };

/** Keeps what the device shows, and what it keeps for offline, level with the server. */
export class Refresher {
  private readonly due = new Map<Query, Promise<void>>();
  private readonly lastRead = new WeakMap<Query, number>();
  /** Each fund as the dashboard last showed it. */
  private known = new Map<string, Fund>();
  /** The revision of each fund that its offline copies were last read for. */
  private readonly stocked = new Map<string, number>();
  private stocking = Promise.resolve();
  private readonly pauses = new Set<ReturnType<typeof setTimeout>>();
  private isStopped = false;

  constructor(
    private readonly client: QueryClient,
    private readonly queries: Queries,
    private readonly device: Device,
    private readonly onFundLost: (fund: Fund) => void,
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

  /** Resolves when the dashboard and the fund's open screens show the change. */
  async fundChanged(fundId: string, options?: { atOnce: boolean }): Promise<void> {
    const queryKey = fundKey(fundId);
    this.dropUnusedFigures({ queryKey });
    await Promise.all([
      this.refresh({ queryKey: DASHBOARD_KEY }, options),
      this.refresh({ queryKey }, options),
    ]);
  }

  /** After a time without live changes. */
  catchUp(): Promise<void> {
    this.dropUnusedFigures({ queryKey: ['fund'] });
    return this.refresh({});
  }

  /** Nothing else would read it again, and its old figures would pass for current. */
  async retryLater({ queryKey }: Query): Promise<void> {
    await this.pause(GAP_MS.afterFailure);
    if (!this.isStopped) await this.refresh({ queryKey, exact: true });
  }

  /** Drops the funds that have gone from the dashboard, and stocks the others for offline use. */
  noteDashboard({ funds }: Dashboard, { isFromServer }: { isFromServer: boolean }): void {
    const current = new Map(funds.map((fund) => [fund.id, fund]));
    for (const [id, fund] of this.known) {
      if (current.has(id)) continue;
      this.stocked.delete(id);
      this.client.removeQueries({ queryKey: fundKey(id) });
      this.onFundLost(fund);
    }
    this.known = current;
    if (isFromServer) this.stocking = this.stocking.then(() => this.stockFunds());
    else for (const { id } of funds) this.noteStored(id);
  }

  stop(): void {
    this.isStopped = true;
    this.pauses.forEach(clearTimeout);
  }

  private noteStored(fundId: string): void {
    const ledger = this.client.getQueryData(this.queries.ledger(fundId).queryKey);
    if (ledger) this.stocked.set(fundId, ledger.revision);
  }

  /** Old figures that no screen shows would keep applied changes from being forgotten. */
  private dropUnusedFigures(filters: QueryFilters): void {
    this.client.removeQueries({
      ...filters,
      predicate: (query) =>
        query.getObserversCount() === 0 &&
        !isKeptOffline(query) &&
        revisionIn(query.state.data) !== undefined,
    });
  }

  private async stockFunds(): Promise<void> {
    const behind = [...this.known.values()].filter(({ id, revision }) => this.stocked.get(id) !== revision);
    for (const { id, revision } of behind) {
      if (this.isStopped || !this.known.has(id)) continue;
      const { ledger, categories, people } = this.queries;
      const isBehind = (this.client.getQueryData(ledger(id).queryKey)?.revision ?? -1) < revision;
      try {
        await Promise.all([
          isBehind && this.client.fetchQuery({ ...ledger(id), staleTime: 0 }),
          this.client.fetchQuery({ ...categories(id), staleTime: 0 }),
          this.client.fetchQuery({ ...people(id), staleTime: 0 }),
        ]);
        this.stocked.set(
          id,
          Math.min(revision, this.client.getQueryData(ledger(id).queryKey)?.revision ?? -1),
        );
      } catch {
        continue;
      }
      await this.pause(GAP_MS.betweenFunds);
    }
    if (behind.length > 0) await this.pause(GAP_MS.other);
  }

  private refreshOne(query: Query, atOnce: boolean): Promise<void> {
    const read = async () => {
      const isFigures = query.queryKey[0] === DASHBOARD_KEY[0] || revisionIn(query.state.data) !== undefined;
      if (!atOnce)
        await this.pause(
          (this.lastRead.get(query) ?? 0) + GAP_MS[isFigures ? 'figures' : 'other'] - Date.now(),
        );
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
