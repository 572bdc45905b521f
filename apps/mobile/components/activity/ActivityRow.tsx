import type { Activity, FundEvent } from '@fundbook/shared';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { Column, Icon, Money, Row, Text, type IconName } from '@/components/ui';
import { activityText } from './wording';
import { signedAmount } from '@/components/entry-facts/wording';
import type { NameOf } from '@/hooks/data/people';

const ICONS: Record<FundEvent['type'], IconName> = {
  entry_added: 'plus',
  entry_changed: 'pencil',
  entry_deleted: 'trash',
  entry_restored: 'undo',
  receipt_added: 'paperclip',
  receipt_removed: 'paperclip',
  member_joined: 'user-plus',
  member_added: 'user-plus',
  member_left: 'sign-out',
  member_removed: 'user-times',
  role_changed: 'id-badge',
  ownership_transferred: 'key',
  category_added: 'tag',
  category_changed: 'tag',
  category_deleted: 'tag',
  fund_created: 'book',
  fund_changed: 'book',
};

interface ActivityRowProps {
  activity: Activity;
  fundId: string;
  currency: string;
  nameOf: NameOf;
}

export const ActivityRow = memo(function ActivityRow({
  activity,
  fundId,
  currency,
  nameOf,
}: ActivityRowProps) {
  const { event, at } = activity;
  const { sentence, details } = activityText(activity, nameOf);
  const movesMoney = 'snapshot' in event && !('receipt' in event);
  return (
    <View testID="activity-row">
      <Row
        title={sentence}
        titleLines={6}
        onPress={'entryId' in event ? () => router.push(`/fund/${fundId}/entry/${event.entryId}`) : undefined}
        start={
          <View style={{ width: 20, alignItems: 'center' }}>
            <Icon name={ICONS[event.type]} tone={'entryId' in event ? 'link' : 'muted'} />
          </View>
        }
        detail={details.map((line, index) => (
          <Text key={index} variant="meta" tone="secondary" numberOfLines={4}>
            {line}
          </Text>
        ))}
        end={
          <Column gap="hair" style={{ alignItems: 'flex-end', maxWidth: '36%' }}>
            {movesMoney && (
              <Money
                atEnd
                signed
                variant="label"
                value={signedAmount(event.snapshot)}
                currency={currency}
                tone={event.type === 'entry_deleted' ? 'muted' : undefined}
              />
            )}
            <Text variant="meta">{format(new Date(at), 'HH:mm')}</Text>
          </Column>
        }
      />
    </View>
  );
});
