import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { flattenPages, loadNextPage } from '../../hooks/usePagedQuery';
import { spacing } from '../../styles/theme';
import { ListCell } from './ListCell';
import { NextPageStatus } from './NextPageStatus';
import { PullToRefresh } from './PullToRefresh';
import { QueryView } from './QueryView';

// FlashList does not stretch its empty component, so a minimum height centres it.
const PLACEHOLDER_HEIGHT_RATIO = 0.52;
// By default FlashList keeps its scroll anchor, which hides a row inserted at the top.
const SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;
const renderSeparator = () => <View style={styles.separator} />;

/**
 * A list over an infinite query whose pages are `{ items, nextCursor }`, with every state.
 * Put it in a `<Screen scroll={false}>`.
 * @param {object} props Other props, `renderItem` among them, go to the FlashList.
 * @param {import('@tanstack/react-query').UseInfiniteQueryResult} props.query
 * @param {React.ReactNode} props.empty An EmptyState.
 * @param {React.ReactNode} [props.header] Scrolls with the rows, and shows in every state.
 * @param {React.ReactNode} [props.skeleton]
 * @param {(items: object[]) => object[]} [props.buildRows] Derives the rows, for example to insert
 *   group labels. Each row needs an `id`.
 * @param {boolean} [props.compactError] The ErrorState's `compact`.
 */
export function PagedList({
  query,
  empty,
  header,
  skeleton,
  compactError,
  buildRows,
  ...listProps
}) {
  const { height } = useWindowDimensions();
  const rows = useMemo(() => {
    const items = flattenPages(query.data);
    return buildRows ? buildRows(items) : items;
  }, [query.data, buildRows]);

  return (
    <FlashList
      tabIndex={0}
      data={rows}
      keyExtractor={getItemId}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={renderSeparator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <View style={{ minHeight: height * PLACEHOLDER_HEIGHT_RATIO }}>
          <QueryView query={query} skeleton={skeleton} compactError={compactError}>
            {() => empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
});
