import { isRightToLeft } from '@fundbook/shared';
import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ComponentProps } from 'react';
import { useColors } from '@/hooks/screen/theme';
import { colorOf, type Tone } from './Text';

export type IconName = ComponentProps<typeof FontAwesome>['name'];

/** Icons that point along the line of reading. */
const POINTING = /-(left|right)\b|^(send|paper-plane|sign-in|sign-out|reply|list|undo)\b/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

/** Decoration only: whatever holds it carries the accessible name. */
export function Icon({ name, size = 16, tone = 'link' }: { name: IconName; size?: number; tone?: Tone }) {
  const style = isRightToLeft() && POINTING.test(name) && MIRRORED;
  return <FontAwesome style={style} aria-hidden name={name} size={size} color={colorOf(useColors(), tone)} />;
}
