import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { DetailRow } from '../../../components/base/DetailRow';
import { Divider } from '../../../components/base/Divider';
import { IconText } from '../../../components/base/IconText';
import { Stat } from '../../../components/base/Stat';
import { Row } from '../../../components/layout/Row';
import { DIMENSION_NAMES } from '../../../components/warehouse/measurementValues';
import { getParcelProgress, PACKAGE_STATUSES } from '../../../constants/packageStatus';
import {
  formatJmd,
  formatNumber,
  formatUsd,
  formatVolume,
  formatWeight,
  joinDetails,
} from '../../../utils/format';

const NO_VALUE = '–';

function listDetails(parcel) {
  const dimensions = DIMENSION_NAMES.map((name) => parcel[name]);
  const size =
    parcel.cubicFt &&
    joinDetails(`${dimensions.map(formatNumber).join(' × ')} in`, formatVolume(parcel.cubicFt));
  return [
    { label: 'Size', value: size },
    { label: 'Store', value: parcel.store },
    { label: 'Courier', value: parcel.courier },
    { label: 'Handed to', value: parcel.recipientName },
  ].filter(({ value }) => value);
}

/**
 * What was recorded about a package, with the ways to correct it.
 * @param {{ parcel: import('../../../services/schema').Package, isEditable: boolean }} props
 */
export function ReceiptDetails({ parcel, isEditable }) {
  const navigation = useNavigation();
  const params = { packageId: parcel.id };
  const canChangeOwner =
    parcel.customer && getParcelProgress(parcel) < PACKAGE_STATUSES.ready_for_pickup.progress;

  return (
    <Card>
      <Row wrap>
        <Stat label="Weight" value={formatWeight(parcel.weightLb) || NO_VALUE} />
        <Stat label="Declared value" value={formatUsd(parcel.declaredValueUsd) || NO_VALUE} />
        <Stat label="Est. charge" value={formatJmd(parcel.estimatedChargeJmd) || NO_VALUE} />
      </Row>
      <Divider />
      {listDetails(parcel).map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
      {parcel.matchedByPreAlert && (
        <IconText icon="link-outline" color="warning">
          Only a pre-alert, not the label, identified the owner.
        </IconText>
      )}
      {isEditable && (
        <Row wrap gap="sm">
          <Button
            compact
            variant="soft"
            icon="create-outline"
            title="Correct details"
            style={styles.action}
            onPress={() => navigation.navigate('CorrectPackage', params)}
          />
          {canChangeOwner && (
            <Button
              compact
              variant="neutral"
              icon="swap-horizontal"
              title="Change owner"
              style={styles.action}
              onPress={() => navigation.navigate('AssignOwner', params)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
