import type { Activity } from '@fundbook/shared';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { Column, Icon, Money, Row, Text } from '@/components/ui';
import { useAccount } from '@/context/account';
import type { NameOf } from '@/hooks/data/people';
import { usePlaceOf } from '@/hooks/data/places';
import { timeText } from '@/lib/i18n/format';
import { tellActivity } from './tellers';

interface ActivityRowProps {
  activity: Activity;
  fundId: string;
  currency: string;
  nameOf: NameOf;
  /** It heads the page that it would open. */
  isOpened?: boolean;
}

export const ActivityRow = memo(function ActivityRow({
  activity,
  fundId,
  currency,
  nameOf,
  isOpened,
}: ActivityRowProps) {
  const userId = useAccount().user.id;
  const placeOf = usePlaceOf(fundId);
  const { icon, sentence, details, money, opens } = tellActivity(activity, {
    fundId,
    userId,
    nameOf,
    placeOf,
  });
  return (
    <View testID="activity-row">
      <Row
        title={sentence}
        titleLines={6}
        onPress={opens && !isOpened ? () => router.push(opens) : undefined}
        start={
          <View style={{ width: 20, alignItems: 'center' }}>
            <Icon name={icon} tone={opens ? 'link' : 'muted'} />
          </View>
        }
        detail={details?.map((line, index) => (
          <Text key={index} variant="meta" tone="secondary" numberOfLines={4}>
            {line}
          </Text>
        ))}
        end={
          <Column gap="hair" style={{ alignItems: 'flex-end', maxWidth: '36%' }}>
            {money && (
              <Money
                atEnd
                signed
                variant="label"
                value={money.value}
                currency={currency}
                tone={money.isVoid ? 'muted' : undefined}
              />
            )}
            <Text variant="meta">{timeText(activity.at)}</Text>
          </Column>
        }
      />
    </View>
  );
});
