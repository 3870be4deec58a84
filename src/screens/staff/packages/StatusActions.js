import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Row } from '../../../components/layout/Row';
import { useSession } from '../../../context/SessionContext';

/**
 * The footer of a received package: advance or hold it, or else release or close it.
 * @param {{ parcel: import('../../../services/schema').Package }} props
 */
export function StatusActions({ parcel }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const isHeld = parcel.status !== parcel.mainStatus;
  const isClosable = parcel.status === 'exception' && user.role === 'admin';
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
    <>
      {isClosable && (
        <Button
          compact
          variant="danger"
          title="Close as lost, returned or seized"
          onPress={() => navigation.navigate('ClosePackage', { packageId: parcel.id })}
        />
      )}
      <Row wrap gap="sm">
        <Button variant="neutral" title="Update status" onPress={() => openUpdate()} />
        <Button title="Release" style={styles.fill} onPress={() => openUpdate(parcel.mainStatus)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
