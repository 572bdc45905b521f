import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const SCROLL_PAUSE_MS = 150;
const places = new WeakMap<Element, number>();
const unsorted = new Set<Element>();
let timer: ReturnType<typeof setTimeout> | undefined;

function sortCells(list: Element) {
  const cells = [...list.children].sort((a, b) => (places.get(a) ?? 0) - (places.get(b) ?? 0));
  if (cells.every((cell, index) => cell === list.children[index])) return;
  // Moving a cell would cost it its focus, or the click that has begun on it.
  const kept = cells.find((cell) => cell.matches(':focus-within,:active')) ?? cells[0];
  kept?.before(...cells.slice(0, cells.indexOf(kept)));
  kept?.after(...cells.slice(cells.indexOf(kept) + 1));
}

function sortLists() {
  unsorted.forEach(sortCells);
  unsorted.clear();
}

window.addEventListener('keydown', sortLists, true);

/**
 * FlashList reuses its cells and only positions them, while the Tab key and screen readers follow the page's
 * order. These cells are put in the order in which they show, whenever the list rests or a key is pressed.
 */
export function ListCell({ ref, index, ...props }: ViewProps & { ref: Ref<View | null>; index: number }) {
  const view = useRef<View>(null);
  useImperativeHandle<View | null, View | null>(ref, () => view.current, []);
  useLayoutEffect(() => {
    const cell = view.current;
    if (!(cell instanceof Element) || !cell.parentElement) return;
    places.set(cell, index);
    unsorted.add(cell.parentElement);
    clearTimeout(timer);
    timer = setTimeout(sortLists, SCROLL_PAUSE_MS);
  }, [index]);
  return <View ref={view} {...props} />;
}
