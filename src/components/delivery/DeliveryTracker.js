import { View } from 'react-native';
import { DELIVERY_STATUSES } from '../../constants/deliveryStatus';
import { createStyles } from '../../styles/createStyles';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';
import { listDeliverySteps } from './deliverySteps';

const MARKER_SIZE = 36;
const MAX_FONT_SCALE = 1.1;
const SHORT_LABELS = { out_for_delivery: 'On the way' };

/** The progress of a delivery, for the green Header. */
export function DeliveryTracker({ status }) {
  const styles = useStyles();
  const steps = listDeliverySteps(status);
  const currentIndex = steps.indexOf(status);

  function getLineStyle(endIndex) {
    if (endIndex === 0 || endIndex === steps.length) return styles.line;
    return [styles.line, endIndex <= currentIndex ? styles.reachedLine : styles.pendingLine];
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Status: ${DELIVERY_STATUSES[status].label}`}
      style={styles.tracker}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Row gap="none">
            <View style={getLineStyle(index)} />
            <StepMarker step={step} isDone={index < currentIndex} isCurrent={step === status} />
            <View style={getLineStyle(index + 1)} />
          </Row>
          <Text
            variant={step === status ? 'captionBold' : 'caption'}
            color={step === status ? 'onHeader' : 'onHeaderMuted'}
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {SHORT_LABELS[step] ?? DELIVERY_STATUSES[step].label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function StepMarker({ step, isDone, isCurrent }) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, isDone && styles.doneMarker, isCurrent && styles.currentMarker]}>
      {isDone ? (
        <Icon name="checkmark" size={18} color="accent" />
      ) : (
        <Icon
          name={DELIVERY_STATUSES[step].icon}
          color={isCurrent ? 'onAccent' : 'onHeaderMuted'}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  tracker: { flexDirection: 'row', marginTop: spacing.xs },
  step: { flex: 1, gap: 6 },
  line: { flex: 1, height: 2 },
  reachedLine: { backgroundColor: colors.accent },
  pendingLine: { backgroundColor: colors.headerControl },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.headerControl,
  },
  doneMarker: { borderWidth: 2, borderColor: colors.accent },
  currentMarker: { backgroundColor: colors.accent },
}));
