import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { loadNextPage } from '../../hooks/usePagedQuery';
import { spacing } from '../../styles/theme';
import { NextPageStatus } from '../feedback/NextPageStatus';
import { QueryView } from '../feedback/QueryView';
import { MessageRow } from './MessageRow';
import { ThreadSkeleton } from './ThreadSkeleton';

const getRowKey = (row) => row.message.clientId;

/** The result of `buildMessageRows`, anchored at the bottom. Scrolling up loads older pages. */
export function MessageList({ ref, rows, query, outbox, empty }) {
  if (rows.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.placeholder}
      >
        <QueryView query={query} skeleton={<ThreadSkeleton />}>
          {() => empty}
        </QueryView>
      </ScrollView>
    );
  }
  return (
    // FlashList has no `inverted`, which keeps the newest message in view as the keyboard opens.
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item }) => <MessageRow {...item} outbox={outbox} />}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() => loadNextPage(query)}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.lg },
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
