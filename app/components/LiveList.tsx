import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LiveQuery } from '../hooks/useLiveQuery';
import { useTask } from '../hooks/useTask';
import { reconnectListeners } from '../services/network';
import { CONTROL_HEIGHT, spacing } from '../theme';
import { EmptyState, type EmptyStateProps, PendingState } from './ui';

interface LiveListProps<Item> {
  query: LiveQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState: EmptyStateProps;
  header?: ReactElement;
}

// A row inserted above keeps the reader's position, unless the list is at its top.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: spacing.xl };

/** A virtual, paged list. `emptyState` shows only when the query has truly found nothing. */
export function LiveList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
}: LiveListProps<Item>): ReactElement {
  const { items, hasMore, hasError, loadMore } = query;
  const refreshTask = useTask();
  if (!items || (items.length === 0 && (hasMore || hasError)))
    return <PendingState hasError={hasError} />;
  if (items.length === 0) return <EmptyState {...emptyState} />;

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={hasMore ? <PendingState hasError={hasError} /> : null}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      refreshing={refreshTask.isPending}
      onRefresh={() => void refreshTask.run(reconnectListeners)}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingTop: spacing.gutter },
  // The last row scrolls clear of a floating button.
  content: { paddingBottom: CONTROL_HEIGHT + spacing.xl },
});
