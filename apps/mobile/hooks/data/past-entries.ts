import { entryRoutes, searchable, type Entry, type EntryKind } from '@fundbook/shared';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/context/account';
import { useSettled } from '@/hooks/screen/settled';
import { fundKey } from '@/lib/sync/queries';
import { useLedger } from './entries';

const SUGGESTIONS = 4;
const NO_FILTER = {};

const NAMES = {
  beneficiary: { in: ({ beneficiary }: Entry) => (beneficiary ? [beneficiary] : []) },
  product: { in: ({ lineItems }: Entry) => lineItems.map(({ product }) => product) },
};

export type NameKind = keyof typeof NAMES;

/** A fund's newest entries, which the device holds, with those that it has yet to send. */
export function useHeldEntries(fundId: string): Entry[] {
  const { data } = useLedger(fundId, NO_FILTER);
  return useMemo(() => data?.map(({ entry }) => entry) ?? [], [data]);
}

/**
 * What a fund knows of a beneficiary or product that is being typed: the names that it may become and, once it
 * is one of them, its newest entries. The device answers at once, and the server adds what is older.
 */
export function usePastOfName(fundId: string, what: NameKind, typed: string, kind: EntryKind) {
  const { api } = useAccount().sync;
  const params = { id: fundId };
  const held = useHeldEntries(fundId);
  const uses = useMemo(
    () => held.flatMap((entry) => NAMES[what].in(entry).map((name) => ({ name, key: searchable(name), entry }))),
    [held, what],
  );
  const q = useSettled(typed.trim());
  const found = useQuery({
    queryKey: fundKey(fundId, 'names', what, q),
    queryFn: what === 'beneficiary' ? () => api.call(entryRoutes.beneficiaries, { params, query: { q, limit: SUGGESTIONS + 1 } }) : skipToken,
    placeholderData: keepPreviousData,
  }).data?.items;

  const wanted = searchable(typed);
  const names = new Map<string, string>();
  for (const { name, key } of [...uses, ...(found ?? []).map(({ name }) => ({ name, key: searchable(name) }))])
    if (key.includes(wanted) && !names.has(key)) names.set(key, name);
  const entries = uses.flatMap(({ key, entry }) => (key === wanted && entry.kind === kind ? entry : []));

  return { names: [...names.values()].filter((name) => name !== typed).slice(0, SUGGESTIONS), entries };
}
