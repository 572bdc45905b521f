import {
  entryRoutes,
  holdsWords,
  nameKeyOf,
  searchWords,
  searchable,
  type Entry,
  type EntryKind,
} from '@fundbook/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '@/context/account';
import { useSettled } from '@/hooks/screen/settled';
import type { FundView } from '@/lib/sync/overlay';
import { fundKey } from '@/lib/sync/queries';
import { useFromFund } from './fund-view';

const SUGGESTIONS = 4;
/** Enough to tell what is usual for a name. */
const ENTRIES_OF_NAME = 10;
const NO_ENTRIES: Entry[] = [];
const READ_ANEW_AS_TYPED = { changedBy: () => false };

const NAME_KINDS = {
  beneficiary: {
    route: entryRoutes.beneficiaries,
    namesIn: ({ beneficiary }: Entry) => (beneficiary ? [beneficiary] : []),
  },
  product: {
    route: entryRoutes.products,
    namesIn: ({ lineItems }: Entry) => lineItems.map(({ product }) => product),
  },
};

export type NameKind = keyof typeof NAME_KINDS;

const undeletedEntries = ({ entries }: FundView) => entries.filter(({ deleted }) => !deleted);

/** The entries of a fund that the device holds, unsent ones included, newest first. */
export const useHeldEntries = (fundId: string): Entry[] =>
  useFromFund(fundId, undeletedEntries).data ?? NO_ENTRIES;

const folded = (name: string) => ({ name, key: nameKeyOf(name), text: searchable(name) });

/**
 * What a fund knows of a beneficiary or product that is being typed: the names that it may become and, once it
 * is one of them, its newest entries. The device answers at once, and the server for what is older.
 */
export function usePastOfName(fundId: string, what: NameKind, typed: string, kind: EntryKind) {
  const { api } = useAccount().sync;
  const { route, namesIn } = NAME_KINDS[what];
  const params = { id: fundId };
  const held = useHeldEntries(fundId);
  const uses = useMemo(
    () => held.flatMap((entry) => namesIn(entry).map((name) => ({ ...folded(name), entry }))),
    [held, namesIn],
  );

  const q = useSettled(typed.trim());
  const { data: found = [] } = useQuery({
    queryKey: fundKey(fundId, 'names', what, q),
    queryFn: () => api.call(route, { params, query: { q, limit: SUGGESTIONS + 1 } }),
    select: ({ items }) => items.map(({ name }) => folded(name)),
    placeholderData: keepPreviousData,
    meta: READ_ANEW_AS_TYPED,
  });
  const words = searchWords(typed);
  const names = new Map<string, string>();
  for (const { name, key, text } of [...uses, ...found])
    if (!names.has(key) && holdsWords(text, words)) names.set(key, name);

  const typedKey = nameKeyOf(typed);
  const heldOfName = uses.flatMap(({ key, entry }) => (key === typedKey && entry.kind === kind ? entry : []));
  const { data: older } = useQuery({
    queryKey: fundKey(fundId, 'named', what, typedKey, kind),
    queryFn: () =>
      api.call(entryRoutes.list, { params, query: { [what]: typed, kind, limit: ENTRIES_OF_NAME } }),
    enabled: names.has(typedKey) && heldOfName.length === 0,
    meta: READ_ANEW_AS_TYPED,
  });

  return {
    names: [...names.values()].filter((name) => name !== typed).slice(0, SUGGESTIONS),
    entries: heldOfName.length > 0 ? heldOfName : (older?.items ?? NO_ENTRIES),
  };
}
