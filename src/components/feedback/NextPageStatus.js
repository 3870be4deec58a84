import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../styles/theme';
import { Button } from '../base/Button';
import { Text } from '../base/Text';

/**
 * The end of a PagedList: a spinner while the next page loads, or its failure with Try again.
 * @param {{ query: import('@tanstack/react-query').UseInfiniteQueryResult }} props
 */
export function NextPageStatus({ query }) {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.status} />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={styles.status}>
      <Text variant="secondary" color="textMuted" align="center">
        {query.error.message}
      </Text>
      <Button variant="link" title="Try again" onPress={() => query.fetchNextPage()} />
    </View>
  );
}

const styles = StyleSheet.create({ status: { paddingTop: spacing.lg } });
