import type { Negotiation, TimelineEntry } from '@ruisetu/domain/negotiation';
import type { Side } from '@ruisetu/domain/offer';
import { formatDay } from '@ruisetu/domain/text/dates';
import { getIndiaDate } from '@ruisetu/domain/time';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Column, PendingState } from '../../components/ui';
import type { LiveQuery } from '../../hooks/useLiveQuery';
import { spacing } from '../../theme';
import { SystemPill } from './Bubble';
import { Outbox } from './Outbox';
import { TimelineRow } from './TimelineRow';

interface TimelineProps {
  /** Newest first. */
  query: LiveQuery<TimelineEntry>;
  negotiation: Negotiation;
  side: Side;
  now: number;
  ref: Ref<FlatList<TimelineEntry>>;
}

function isFirstOfDay(entry: TimelineEntry, previousEntry: TimelineEntry | undefined): boolean {
  return !previousEntry || getIndiaDate(previousEntry.createdAt) !== getIndiaDate(entry.createdAt);
}

export function Timeline({ query, negotiation, side, now, ref }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const { items: entries, hasMore, hasError, loadMore } = query;
  if (!entries) return <PendingState hasError={hasError} />;

  return (
    <FlatList
      ref={ref}
      testID="timeline"
      inverted
      tabIndex={0}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <Column gap="sm" style={styles.row}>
          {isFirstOfDay(item, entries[index + 1]) && (
            <SystemPill text={formatDay(t, item.createdAt, now)} />
          )}
          <TimelineRow entry={item} negotiation={negotiation} side={side} now={now} />
        </Column>
      )}
      ListHeaderComponent={<Outbox negotiationId={negotiation.id} entries={entries} />}
      ListFooterComponent={hasMore ? <PendingState hasError={hasError} /> : null}
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { paddingVertical: spacing.xs },
});
