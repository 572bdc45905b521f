import { numberText, t } from '@fundbook/shared';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, Button, Column, Empty, Screen, SectionLabel, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { absorbSecondTap } from '@/context/tap-shield';
import { useIsStorageAtRisk, useQueue } from '@/hooks/data/pending';
import { dotted } from '@/lib/i18n/format';
import { isWorthRetrying } from '@/lib/sync/pending-change';
import { ChangeCard } from './ChangeCard';
import { UnreadableCard } from './UnreadableCard';

interface Heading {
  key: string;
  title: string;
  note: string;
  action?: ReactNode;
}

function section<Item>(items: Item[], heading: Omit<Heading, 'key'>): (Heading | Item)[] {
  const title = dotted(heading.title, numberText(items.length));
  return items.length > 0 ? [{ ...heading, key: heading.title, title }, ...items] : [];
}

function SectionHeading({ heading: { title, note, action } }: { heading: Heading }) {
  return (
    <Column gap="hair" style={{ paddingTop: SPACE.tiles }}>
      <SectionLabel end={action}>{title}</SectionLabel>
      <Text tone="muted">{note}</Text>
    </Column>
  );
}

export function PendingChanges() {
  const { outbox } = useAccount().sync;
  const { conflicts, failed, unreadable, waiting } = useQueue();
  const retriable = failed.filter(isWorthRetrying);
  function retryAll() {
    absorbSecondTap();
    void outbox.retry(...retriable);
  }

  const rows = [
    ...section(conflicts, {
      title: t('Conflicts'),
      note: t('Until you decide, the saved copy counts and yours does not.'),
    }),
    ...section(failed, {
      title: t('Failed'),
      note: t('These do not count in your balances.'),
      action: retriable.length > 1 && (
        <Button kind="link" icon="refresh" label={t('Retry all')} onPress={retryAll} />
      ),
    }),
    ...section(unreadable, {
      title: t('Cannot be read'),
      note: t(
        'These are damaged, or from a newer Fundbook. They do not count, and are not sent. Copy one to see what it held.',
      ),
    }),
    ...section(waiting, {
      title: t('Waiting to sync'),
      note: t('These count in your balances. Others see them once they are sent.'),
    }),
  ];
  const isAtRisk = useIsStorageAtRisk(rows.length > 0);

  return (
    <Screen list title={t('Unsent changes')}>
      <FlashList
        data={rows}
        keyExtractor={(row) => ('id' in row ? row.id : row.key)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter }}
        renderItem={({ item }) => (
          <View style={{ paddingTop: SPACE.cards }}>
            {'title' in item && <SectionHeading heading={item} />}
            {'text' in item && <UnreadableCard key={item.key} record={item} />}
            {'id' in item && <ChangeCard key={item.id} change={item} />}
          </View>
        )}
        ListFooterComponent={
          <View style={{ paddingTop: SPACE.gutter }}>
            {rows.length === 0 && <Empty icon="check" message={t('Everything has been sent.')} />}
            {isAtRisk && (
              <Banner
                icon="info-circle"
                message={t(
                  'A browser may clear these when it is short of space. Adding Fundbook to your home screen helps to keep them.',
                )}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}
