import { router, type Href } from 'expo-router';
import { Icon, IconTile, Row, type IconName } from '@/components/ui';

export function LinkRow({ to, icon, ...text }: { to: Href; icon: IconName; title: string; detail?: string }) {
  return (
    <Row
      {...text}
      start={<IconTile icon={icon} />}
      end={<Icon name="angle-right" size={18} tone="muted" />}
      onPress={() => router.push(to)}
    />
  );
}
