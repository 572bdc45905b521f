import type { QueryClient } from '@tanstack/react-query';
import type { Replica } from './replica';

const REPLICAS_KEY = ['replicas'] as const;

const oldestFirst = (a: Replica, b: Replica) =>
  a.fund.createdAt + a.fund.id < b.fund.createdAt + b.fund.id ? -1 : 1;

/** The account's replicas, kept in React Query's cache. */
export class Replicas {
  constructor(private readonly client: QueryClient) {
    // What has not changed keeps its identity already, and comparing thousands of entries is slow.
    client.setQueryDefaults(REPLICAS_KEY, { gcTime: Infinity, structuralSharing: false });
  }

  /** Undefined until the device knows which funds there are. */
  get all(): Replica[] | undefined {
    return this.client.getQueryData<Replica[]>(REPLICAS_KEY);
  }

  of(fundId: string): Replica | undefined {
    return this.all?.find(({ fund }) => fund.id === fundId);
  }

  put(replicas: Replica[], goneIds: string[] = []): void {
    if (this.all && replicas.length + goneIds.length === 0) return;
    const replaced = new Set([...goneIds, ...replicas.map(({ fund }) => fund.id)]);
    const others = this.all?.filter(({ fund }) => !replaced.has(fund.id)) ?? [];
    this.client.setQueryData(REPLICAS_KEY, [...others, ...replicas].sort(oldestFirst));
  }

  subscribe(onChange: () => void): () => void {
    return this.client.getQueryCache().subscribe((event) => {
      const isNewData = event.type === 'updated' && event.action.type === 'success';
      if (isNewData && event.query.queryKey[0] === REPLICAS_KEY[0]) onChange();
    });
  }
}
