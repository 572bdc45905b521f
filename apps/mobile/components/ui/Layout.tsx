import { View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that is left in its row. */
  grow?: boolean;
}

const GROW = { flex: 1, minWidth: 0 };

export function Column({ gap = 'cards', grow, style, ...props }: LayoutProps) {
  return <View {...props} style={[{ gap: SPACE[gap] }, grow && GROW, style]} />;
}

interface InlineProps extends LayoutProps {
  wrap?: boolean;
  spread?: boolean;
  align?: 'center' | 'flex-start' | 'stretch';
}

export function Inline({
  gap = 'tiles',
  grow,
  wrap,
  spread,
  align = 'center',
  style,
  ...props
}: InlineProps) {
  return (
    <View
      {...props}
      style={[
        { flexDirection: 'row', alignItems: align, columnGap: SPACE[gap] },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        grow && GROW,
        style,
      ]}
    />
  );
}

/** For a Column of amounts at the end of a row. They shrink before the name is squeezed out. */
export const figuresAtEnd = { alignItems: 'flex-end', maxWidth: '46%' } as const;
