import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/base/Card';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { ServiceIconTile } from '../../../components/packages/ServiceIconTile';
import { StatusPill } from '../../../components/packages/StatusPill';
import { spacing } from '../../../styles/theme';
import { formatParcelTitle } from '../../../utils/format';

/** @param {{ parcel: import('../../../services/schema').PackageReference }} props */
export function BlockingPackageCard({ parcel }) {
  const navigation = useNavigation();
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('PackageDetail', { packageId: parcel.id })}
    >
      <Row>
        <ServiceIconTile origin={parcel.origin} mode={parcel.mode} />
        <Stack grow gap="none">
          <Text variant="label" numberOfLines={2}>
            {formatParcelTitle(parcel)}
          </Text>
          <Text variant="secondary" color="textMuted">
            {parcel.trackingNumber}
          </Text>
          <Row style={styles.status}>
            <StatusPill parcel={parcel} />
          </Row>
        </Stack>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  status: { marginTop: spacing.sm },
});
