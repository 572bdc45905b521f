import type { FlashListRef } from '@shopify/flash-list';
import { useGlobalSearchParams, useSegments } from 'expo-router';
import { useId, type RefObject } from 'react';
import { useIsInView, useIsWide } from '@/hooks/screen/layout';
import { useShortcut } from '@/hooks/screen/shortcuts';
import { focusElement, focusedId } from '@/lib/platform/keys';
import type { LedgerItem } from './ledger-items';
import { openEntry } from './links';

/** The arrow keys move from row to row, and the panel follows while it shows an entry. */
export function useRowKeys(list: RefObject<FlashListRef<LedgerItem> | null>, items: LedgerItem[] = []) {
  const prefix = useId();
  const idOf = (entryId: string) => prefix + entryId;
  const isWide = useIsWide();
  const isActive = useIsInView() && isWide;
  const { entryId } = useGlobalSearchParams<{ entryId?: string }>();
  const panelFollows = useSegments().at(-1) === '[entryId]';

  async function move(step: 1 | -1) {
    const lines = items.filter((item) => 'entry' in item);
    const current = panelFollows && entryId ? idOf(entryId) : focusedId();
    const from = lines.findIndex(({ entry }) => idOf(entry.id) === current);
    const inView = items.slice(Math.max(0, list.current?.getFirstVisibleIndex() ?? 0));
    const next = from < 0 ? inView.find((item) => 'entry' in item) : lines[from + step];
    if (!next) return;
    if (panelFollows) openEntry(next.entry);
    if (focusElement(idOf(next.entry.id))) return;
    await list.current?.scrollToIndex({ index: items.indexOf(next) });
    focusElement(idOf(next.entry.id));
  }
  useShortcut('nextRow', () => move(1), isActive);
  useShortcut('previousRow', () => move(-1), isActive);

  return (id: string) => ({ id: idOf(id), isOpen: isActive && id === entryId });
}
