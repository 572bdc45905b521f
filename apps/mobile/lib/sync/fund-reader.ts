import type { FundbookApi } from '@fundbook/api-client';
import { LIMITS, entryRoutes, t, type EntryFilter } from '@fundbook/shared';
import type { FeedReader } from './feed-reader';
import { canFollow, endOfList, withEntries, withPage, type Replica } from './replica';
import type { Replicas } from './replicas';

/** Reads what a replica does not hold, in such a way that the replica's steps keep it current. */
export class FundReader {
  private isFilling = false;

  constructor(
    private readonly api: FundbookApi,
    private readonly replicas: Replicas,
    private readonly feed: FeedReader,
  ) {}

  /** Answers once the replica has reached the read's revision. `keep` puts what was read into the replica. */
  async read<T extends { revision: number }>(
    fundId: string,
    request: () => Promise<T>,
    keep?: (replica: Replica, read: T) => Replica,
  ): Promise<T> {
    for (;;) {
      const before = this.replicas.of(fundId);
      const read = await request();
      if (!this.canFollow(fundId, read.revision)) await this.feed.read();
      const replica = this.replicas.of(fundId);
      if (!replica) return read;
      // A replica that started afresh meanwhile has other ends, and a page would leave a gap after them.
      if (!canFollow(replica, read.revision) || !canFollow(replica, before?.fund.revision ?? -1)) continue;
      if (keep) this.replicas.put([keep(replica, read)]);
      return read;
    }
  }

  async readEntry(fundId: string, id: string): Promise<void> {
    await this.read(
      fundId,
      () =>
        this.api
          .call(entryRoutes.read, { params: { id } })
          .then((entry) =>
            entry.fundId === fundId ? entry : Promise.reject(new Error(t('This entry was not found.'))),
          ),
      (replica, { revision: _revision, ...entry }) => withEntries(replica, [entry]),
    );
  }

  async readNextPage(fundId: string, filter: EntryFilter, limit: number): Promise<void> {
    const request = () => {
      const replica = this.replicas.of(fundId);
      const end = replica && endOfList(replica, filter);
      const isCutAtDay =
        end &&
        !end.cursor &&
        (!filter.to || end.date < filter.to) &&
        (!filter.from || end.date >= filter.from);
      const query = { ...filter, limit, cursor: end?.cursor, ...(isCutAtDay && { to: end.date }) };
      return this.api.call(entryRoutes.list, { params: { id: fundId }, query });
    };
    await this.read(fundId, request, (replica, page) => withPage(replica, filter, page));
  }

  /** Reads older entries for use offline, one page at a time, while `nextFund` names a fund that lacks some. */
  async fill(nextFund: () => string | undefined): Promise<void> {
    if (this.isFilling) return;
    this.isFilling = true;
    try {
      for (let fundId; (fundId = nextFund());) await this.readNextPage(fundId, {}, LIMITS.largestPage);
    } catch {
      // It is tried again when the device next connects.
    }
    this.isFilling = false;
  }

  private canFollow(fundId: string, revision: number): boolean {
    const replica = this.replicas.of(fundId);
    return replica !== undefined && canFollow(replica, revision);
  }
}
