import { Children, type ReactNode } from 'react';
import { Column, Inline } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useTextScale } from '@/lib/platform/text-size';

/** Fields side by side where each has room for a whole date, and otherwise one under the other. */
export function FieldRow({ children }: { children: ReactNode }) {
  const minWidth = Math.min(160 * useTextScale(), 280);
  return (
    <Inline wrap align="flex-start" style={{ rowGap: SPACE.cards }}>
      {Children.map(
        children,
        (child) =>
          child && (
            <Column grow style={{ minWidth }}>
              {child}
            </Column>
          ),
      )}
    </Inline>
  );
}
