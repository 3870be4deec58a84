import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Row } from '../../../components/layout/Row';

/**
 * The footer of a received package: advance or hold it, or else release it.
 * @param {{ parcel: import('../../../services/schema').Package }} props
 */
export function StatusActions({ parcel }) {
  const navigation = useNavigation();
  const isHeld = parcel.status !== parcel.mainStatus;
  const openUpdate = (status) =>
    navigation.navigate('BatchUpdate', { packageIds: [parcel.id], status });

  if (!isHeld) {
    return (
      <Row wrap gap="sm">
        <Button variant="neutral" title="Hold" onPress={() => openUpdate('on_hold')} />
        <Button title="Update status" style={styles.fill} onPress={() => openUpdate()} />
      </Row>
    );
  }

  return (
    <Row wrap gap="sm">
      <Button variant="neutral" title="Update status" onPress={() => openUpdate()} />
      <Button title="Release" style={styles.fill} onPress={() => openUpdate(parcel.mainStatus)} />
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
