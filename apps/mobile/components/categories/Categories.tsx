import { counted, denialOf, may, type Category } from '@fundbook/shared';
import { useState } from 'react';
import { ADD_BUTTON_ROOM, AddButton, Empty, Icon, PagedList, Row, Screen, Text } from '@/components/ui';
import { useFundCategories } from '@/hooks/data/categories';
import { dotted } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { CATEGORY_KINDS, CategorySheet } from './CategorySheet';

export function Categories({ fund }: { fund: ShownFund }) {
  const { data, error, refetch } = useFundCategories(fund.id);
  const [opened, setOpened] = useState<Category | 'new' | null>(null);
  const mayAdd = may('addCategory', fund);
  const denial = denialOf('changeCategory', fund);
  const detailOf = ({ kind, entryCount }: Category) =>
    dotted(
      kind === 'both' ? 'Income and expense' : CATEGORY_KINDS[kind],
      counted(entryCount, 'entry', 'entries'),
    );

  return (
    <Screen
      list
      title="Categories"
      parent={`/fund/${fund.id}`}
      floating={mayAdd && <AddButton label="Add category" onPress={() => setOpened('new')} />}
    >
      <PagedList
        read={{ data, error, refetch, hasNextPage: false, fetchNextPage: refetch }}
        header={denial && <Text tone="muted">{denial.message}</Text>}
        empty={<Empty icon="tags" message={`No categories yet.${mayAdd ? ' Tap + to add one.' : ''}`} />}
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
          category={opened === 'new' ? undefined : (data?.find(({ id }) => id === opened.id) ?? opened)}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
