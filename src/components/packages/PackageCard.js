import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { formatParcelTitle, joinDetails } from '../../utils/format';
import { Card } from '../base/Card';
import { CheckMark } from '../base/CheckMark';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { PackageCardSummary } from './PackageCardSummary';
import { ServiceIconTile } from './ServiceIconTile';
import { StatusProgress } from './StatusProgress';

/**
 * A package in a list. It is memoized, so pass a stable `onPress`.
 * @param {object} props Other props, such as `onLongPress`, go to the Pressable.
 * @param {object} props.parcel
 * @param {(parcel: object) => void} [props.onPress]
 * @param {string} [props.subtitle] Replaces the store and the tracking number.
 * @param {boolean} [props.selected] True or false makes the card a checkbox.
 * @param {React.ReactNode} [props.trailing] Replaces the chevron. Not a control.
 * @param {React.ReactNode} [props.action] A 44 pt control, such as a drag handle, over the chevron's position.
 */
export const PackageCard = memo(function PackageCard({
  parcel,
  onPress,
  subtitle,
  selected,
  trailing,
  action,
  ...cardProps
}) {
  const isSelectable = selected !== undefined;

  function renderTrailing() {
    if (action) return <View style={styles.actionSpacer} />;
    if (trailing !== undefined) return trailing;
    if (isSelectable) return <CheckMark checked={selected} />;
    return onPress && <Icon name="chevron-forward" size={18} color="textMuted" />;
  }

  return (
    <View>
      <Card
        role={isSelectable ? 'checkbox' : undefined}
        aria-checked={selected}
        onPress={onPress && (() => onPress(parcel))}
        {...cardProps}
      >
        <Row>
          <ServiceIconTile origin={parcel.origin} mode={parcel.mode} />
          <Stack grow gap="none">
            <Text variant="label" numberOfLines={2}>
              {formatParcelTitle(parcel)}
            </Text>
            <Text variant="secondary" color="textMuted">
              {subtitle ?? joinDetails(parcel.store || parcel.courier, parcel.trackingNumber)}
            </Text>
          </Stack>
          {renderTrailing()}
        </Row>
        <StatusProgress parcel={parcel} />
        <PackageCardSummary parcel={parcel} />
      </Card>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
});

const styles = StyleSheet.create({
  // The action is a sibling of the card, because a screen reader cannot reach a nested control.
  action: { position: 'absolute', top: 15, right: spacing.xs },
  actionSpacer: { width: spacing.xl },
});
