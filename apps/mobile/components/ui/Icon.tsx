import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ComponentProps } from 'react';
import { useColors } from '@/hooks/screen/theme';
import { colorOf, type Tone } from './Text';

export type IconName = ComponentProps<typeof FontAwesome>['name'];

/** Decoration only: whatever holds it carries the accessible name. */
export function Icon({ name, size = 16, tone = 'link' }: { name: IconName; size?: number; tone?: Tone }) {
  return <FontAwesome aria-hidden name={name} size={size} color={colorOf(useColors(), tone)} />;
}
