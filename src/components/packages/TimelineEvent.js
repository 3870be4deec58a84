import { View } from 'react-native';
import { getParcelStatusDisplay } from '../../constants/packageStatus';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/theme';
import { joinDetails } from '../../utils/format';
import { formatDateTime } from '../../utils/formatDate';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';

/** @typedef {{ id: string, status: string, note: string, location: string, at: string, staffName?: string }} StatusEvent */

/** One event of a Timeline, with its dot and the line to the event below. */
export function TimelineEvent({ event, origin, closedAt, isNewest, isOldest, action }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { label, tone } = getParcelStatusDisplay({ status: event.status, origin, closedAt });
  const details = joinDetails(event.location, event.staffName && `By ${event.staffName}`);

  return (
    <View role="listitem" style={styles.event}>
      <View style={styles.rail}>
        <View style={[styles.halo, isNewest && { backgroundColor: tones[tone].fill }]}>
          <View style={[styles.dot, isNewest && { backgroundColor: tones[tone].solid }]} />
        </View>
        {!isOldest && <View style={styles.line} />}
      </View>
      <View style={[styles.body, !isOldest && styles.spaced]}>
        <View style={styles.heading}>
          <Text variant="bodyBold">{label}</Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(event.at)}
          </Text>
        </View>
        {Boolean(details) && (
          <Text variant="secondary" color="textMuted">
            {details}
          </Text>
        )}
        {Boolean(event.note) && <Text variant="secondary">{event.note}</Text>}
        {action && <Row>{action}</Row>}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  event: { flexDirection: 'row', gap: spacing.sm },
  rail: { alignItems: 'center' },
  halo: { padding: spacing.xs, borderRadius: radii.round },
  dot: { width: 12, height: 12, borderRadius: radii.round, backgroundColor: colors.primary },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  body: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
