import { SPACE, TARGET } from '@/constants/theme';
import { usePaneWidth } from '@/hooks/screen/layout';
import { useTextScale } from '@/lib/platform/text-size';

const CHARACTER_WIDTH = 8;
const MOST_COLUMNS = 13;

/** How many periods fit between the names and the amounts, given the longest of each in characters. */
export function useGridLayout(longestName: number, longestAmount: number, hasTicks: boolean) {
  const width = usePaneWidth();
  const fontScale = useTextScale();
  const widthOf = (characters: number, share: number) =>
    Math.min(Math.max(characters, 7) * CHARACTER_WIDTH * fontScale + SPACE.gutter, width * share);
  const owedWidth = widthOf(Math.max(longestAmount, 8), 0.3);
  const room = width - owedWidth - widthOf(longestName, 0.4) - (hasTicks ? 28 : 0);
  const columns = Math.min(MOST_COLUMNS, Math.max(1, Math.floor(room / (TARGET * Math.min(fontScale, 1.4)))));
  return { columns, cellWidth: Math.min(Math.floor(room / columns), 2 * TARGET), owedWidth };
}
