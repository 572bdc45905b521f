import { sentWith } from './batch';
import type { WriteRequest } from './changes';

/** These bound how long one transaction keeps other requests waiting. */
const REQUESTS_PER_COMMIT = 64;
const ROWS_PER_USER = 64;

/** Each line item and share has totals of its own, and so costs about as much as an entry. */
function rowsOf({ changes }: WriteRequest): number {
  return changes
    .map(sentWith)
    .reduce((rows, sent) => rows + 1 + (sent?.lineItems?.length ?? 0) + (sent?.shares?.length ?? 0), 0);
}

/** Takes the next commit's requests out of the queue. Those past their user's share stay, in their order. */
export function takeNextCommit<Request extends WriteRequest>(queue: Request[]): Request[] {
  const taken: Request[] = [];
  const rowsByUser = new Map<string, number>();
  for (const request of queue.splice(0)) {
    const rows = rowsByUser.get(request.caller.userId) ?? 0;
    if (rows < ROWS_PER_USER && taken.length < REQUESTS_PER_COMMIT) {
      rowsByUser.set(request.caller.userId, rows + rowsOf(request));
      taken.push(request);
    } else queue.push(request);
  }
  return taken;
}
