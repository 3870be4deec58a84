import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Row } from '../../../components/layout/Row';
import { formatCount } from '../../../utils/format';
import { SelectAllButton } from './SelectAllButton';

/**
 * The footer of a package list while packages are being selected.
 * @param {object} props
 * @param {import('../../../hooks/usePackageSelection').PackageSelection} props.selection
 * @param {import('@tanstack/react-query').UseInfiniteQueryResult} props.query
 * @param {boolean} props.isScanning
 * @param {() => void} props.onToggleScanning
 */
export function SelectionActions({ selection, query, isScanning, onToggleScanning }) {
  const navigation = useNavigation();
  const { selectedIds } = selection;
  const hasSelection = selectedIds.length > 0;

  return (
    <>
      <Row wrap gap="sm">
        <Button
          compact
          variant="soft"
          icon={isScanning ? 'close' : 'barcode-outline'}
          title={isScanning ? 'Stop scanning' : 'Scan to select'}
          style={styles.action}
          onPress={onToggleScanning}
        />
        <SelectAllButton selection={selection} query={query} style={styles.action} />
      </Row>
      <Button
        title={
          hasSelection
            ? `Update ${formatCount(selectedIds.length, 'package')}`
            : 'Select packages to update'
        }
        disabled={!hasSelection}
        onPress={() => navigation.navigate('BatchUpdate', { packageIds: selectedIds })}
      />
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
