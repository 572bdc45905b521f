import { holdsWords, searchWords, searchable, t } from '@fundbook/shared';
import { useState, type ReactNode } from 'react';
import { Button, Input, Text } from '@/components/ui';

export function toggled(ids: Iterable<string> | undefined, id: string): Set<string> {
  const next = new Set(ids);
  return next.delete(id) ? next : next.add(id);
}

/** A search box, and its test of a name. */
export function usePersonSearch() {
  const [typed, setTyped] = useState('');
  const words = searchWords(typed);
  return {
    box: (
      <Input
        label={t('Search people')}
        hideLabel
        placeholder={t('Search people')}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    ),
    matches: ({ name }: { name: string }) => words.length === 0 || holdsWords(searchable(name), words),
  };
}

export const SEARCH_FROM = 12;
const AT_ONCE = 50;

/** Rows inside a form or a sheet, which scroll as a whole and so cannot hold thousands. */
export function SomeAtATime<T>({ items, children }: { items: T[]; children(item: T): ReactNode }) {
  const [shown, setShown] = useState(AT_ONCE);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length === 0 && (
        <Text tone="muted" centred>
          {t('Nothing matches. Try other words.')}
        </Text>
      )}
      {items.length > shown && (
        <Button
          kind="link"
          icon="angle-down"
          label={t('Show more ({count, number} left)', { count: items.length - shown })}
          onPress={() => setShown(shown + 2 * AT_ONCE)}
        />
      )}
    </>
  );
}
