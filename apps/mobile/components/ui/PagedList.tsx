import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { ListCell } from './ListCell';
import { usePullToRefresh } from './Screen';
import { Loaded, Loading, ReadFailure, type Read } from './States';

export interface ListRead<T> extends Read<T[]> {
  refetch(): Promise<unknown>;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

interface PagedListProps<T> extends Omit<FlashListProps<T>, 'data' | 'ListHeaderComponent'> {
  ref?: Ref<FlashListRef<T>>;
  read: ListRead<T>;
  /** Scrolls with the list, inside the gutter. */
  header?: ReactNode;
  empty: ReactNode;
}

const NEAR_TOP = 400;

/** An endless list with its loading, empty and error states, for a `list` Screen. */
export function PagedList<T>({ read, header, empty, ...props }: PagedListProps<T>) {
  const { data, error, hasNextPage } = read;
  // New rows show at the top, unless the reader has scrolled on: then the rows that they see stay put.
  const [isScrolled, setIsScrolled] = useState(false);
  const more = error ? (
    <ReadFailure read={{ ...read, refetch: read.fetchNextPage }} />
  ) : (
    <Loading heights={[48]} />
  );
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      {...usePullToRefresh(read.refetch)}
      {...props}
      data={data}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: !isScrolled }}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > NEAR_TOP)}
      onEndReached={() => hasNextPage && !error && read.fetchNextPage()}
      onEndReachedThreshold={2}
      ListHeaderComponent={header ? <View style={[styles.gutter, styles.header]}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.gutter}>
          <Loaded read={read}>{() => empty}</Loaded>
        </View>
      }
      ListFooterComponent={hasNextPage ? <View style={styles.gutter}>{more}</View> : null}
    />
  );
}

const styles = StyleSheet.create({
  gutter: { padding: SPACE.gutter, gap: SPACE.cards },
  header: { paddingBottom: SPACE.tight },
});
