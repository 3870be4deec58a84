import { StyleSheet, View } from 'react-native';
import { getParcelStatusDisplay } from '../../constants/packageStatus';
import { MODES, ORIGINS } from '../../constants/services';
import { useBreakpoints } from '../../styles/useBreakpoints';
import { isSentToAddress } from '../../utils/parcelDestination';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';
import { RouteArc } from './RouteArc';

const MAX_FONT_SCALE = 1.2;

const ARC_PROGRESS = {
  prealerted: 0,
  received_warehouse: 0,
  in_transit: 0.45,
  arrived_jamaica: 0.68,
  customs: 0.76,
  ready_for_pickup: 0.88,
  out_for_delivery: 0.9,
  delivered: 1,
};

function Endpoint({ name, detail, align }) {
  const textProps = { align, maxFontSizeMultiplier: MAX_FONT_SCALE, numberOfLines: 1 };
  return (
    <View accessible style={styles.endpoint}>
      <Text variant="bodyBold" color="onHeader" {...textProps}>
        {name}
      </Text>
      <Text variant="caption" color="onHeaderMuted" {...textProps}>
        {detail}
      </Text>
    </View>
  );
}

/**
 * A package's position between its warehouse and Jamaica, as a child of the Header.
 * @param {{ parcel: import('../../services/schema').Package }} props
 */
export function RoutePicture({ parcel }) {
  const { status, mainStatus, origin, mode, branch, delivery } = parcel;
  // The header does not scroll, so in a short window the content needs the arc's height.
  const { isShort, isNarrow } = useBreakpoints();
  const { label, icon } = getParcelStatusDisplay(parcel);
  const outlineIcon = status === 'in_transit' ? MODES[mode].icon : icon;

  return (
    <View>
      {!isShort && (
        <RouteArc progress={ARC_PROGRESS[mainStatus]} icon={outlineIcon.replace('-outline', '')} />
      )}
      <Row gap="xs">
        <Endpoint name={ORIGINS[origin].warehouse} detail={`${MODES[mode].label} freight`} />
        <Text
          variant={isNarrow ? 'bodyBold' : 'button'}
          color={isShort ? 'accent' : 'onHeader'}
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.status}
        >
          {label}
        </Text>
        <Endpoint
          name="Jamaica"
          detail={isSentToAddress(parcel) ? delivery.addressLabel : branch?.name}
          align="right"
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ endpoint: { flex: 1 }, status: { maxWidth: '50%' } });
