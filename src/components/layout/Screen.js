import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles } from '../../styles/createStyles';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { FixedBody } from './FixedBody';
import { ScrollBody } from './ScrollBody';

/**
 * The frame of every screen. It shows the Offline banner and handles the keyboard and the insets.
 * @param {object} props
 * @param {React.ReactNode} props.header
 * @param {React.ReactNode} [props.footer] Stays above the keyboard and the home bar.
 * @param {boolean} [props.scroll] True: the children scroll, inside the gutter and 12 pt apart.
 *   False: they fill an unpadded container, as a PagedList needs.
 * @param {() => Promise<unknown>} [props.onRefresh] Adds pull to refresh to a scrolling body.
 * @param {number} [props.updatedAt] A query's `dataUpdatedAt`, for the Offline banner.
 */
export function Screen({ header, scroll = true, updatedAt, ...bodyProps }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const Body = scroll ? ScrollBody : FixedBody;
  return (
    <View style={styles.screen}>
      {header}
      {!isOnline && <OfflineBanner updatedAt={updatedAt} />}
      <Body {...bodyProps} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
