import type { FundChanges } from '@fundbook/shared';

export const ACCOUNT_KEY = ['account'] as const;
/** Whatever starts with this is read again when a message arrives. */
export const CONVERSATIONS_KEY = ['conversations'] as const;

/** Whatever starts with a fund's key is read again when the fund changes, and goes when the fund is lost. */
export const fundKey = (fundId: string, ...parts: unknown[]) => ['fund', fundId, ...parts] as const;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Narrows the changes to its fund that have a query read again. */
      changedBy?(changes: FundChanges): boolean;
    };
  }
}

/** The `meta` of a query that only events of these types change. */
export const changedByEvents = (types: RegExp) => ({
  changedBy: ({ eventTypes }: FundChanges) => eventTypes.some((type) => types.test(type)),
});
