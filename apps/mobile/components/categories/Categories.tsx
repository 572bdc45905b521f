import { denialOf, may, t, type Category } from '@fundbook/shared';
import { useState } from 'react';
import { ADD_BUTTON_ROOM, AddButton, Empty, Icon, PagedList, Row, Screen, Text } from '@/components/ui';
import { useFundCategories } from '@/hooks/data/categories';
import { dotted } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { CategorySheet } from './CategorySheet';
import { categoryKindText } from '@/constants/category-kinds';
import { useChargeSources } from '@/hooks/data/dues';
import { hasCharges } from '@/lib/sync/dues-view';

export function Categories({ fund }: { fund: ShownFund }) {
  const { data, error, refetch } = useFundCategories(fund.id);
  const [opened, setOpened] = useState<Category | 'new' | null>(null);
  const mayAdd = may('addCategory', fund);
  const denial = denialOf('changeCategory', fund);
  const hasDues = hasCharges(useChargeSources(fund.id));
  const detailOf = ({ kind, paysDues, entryCount }: Category) =>
    dotted(
      categoryKindText(kind),
      paysDues && t('Counts as dues'),
      t('{count, plural, one {# entry} other {# entries}}', { count: entryCount }),
    );

  return (
    <Screen
      list
      title={t('Categories')}
      parent={`/fund/${fund.id}`}
      floating={mayAdd && <AddButton label={t('Add category')} onPress={() => setOpened('new')} />}
    >
      <PagedList
        read={{ data, error, refetch, hasNextPage: false, fetchNextPage: refetch }}
        header={denial && <Text tone="muted">{denial.message}</Text>}
        empty={
          <Empty
            icon="tags"
            message={mayAdd ? t('No categories yet. Tap + to add one.') : t('No categories yet.')}
          />
        }
        contentContainerStyle={{ paddingBottom: ADD_BUTTON_ROOM }}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            detail={detailOf(item)}
            end={!denial && <Icon name="pencil" tone="muted" />}
            onPress={denial ? undefined : () => setOpened(item)}
          />
        )}
      />
      {opened && (
        <CategorySheet
          fundId={fund.id}
          offersDues={hasDues && may('changeDues', fund)}
          category={opened === 'new' ? undefined : (data?.find(({ id }) => id === opened.id) ?? opened)}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
