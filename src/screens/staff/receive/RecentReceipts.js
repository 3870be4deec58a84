import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/base/Button';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { Section } from '../../../components/layout/Section';
import { usePackage } from '../../../hooks/packages';
import { spacing } from '../../../styles/theme';
import { formatWeight, joinDetails } from '../../../utils/format';
import { formatRecency } from '../../../utils/formatDate';

/**
 * @param {object} props
 * @param {import('./useRecentReceipts').Receipt[]} props.receipts
 * @param {(receipt: import('./useRecentReceipts').Receipt) => void} props.onRetryPhoto
 */
export function RecentReceipts({ receipts, onRetryPhoto }) {
  if (receipts.length === 0) return null;

  return (
    <Section title="Just received">
      <ListCard>
        {receipts.map((receipt) => (
          <ReceiptRow key={receipt.packageId} receipt={receipt} onRetryPhoto={onRetryPhoto} />
        ))}
      </ListCard>
    </Section>
  );
}

function ReceiptRow({ receipt, onRetryPhoto }) {
  const navigation = useNavigation();
  const { packageId, photo, hasUploadFailed } = receipt;
  // The receipt and any correction write this package to the cache, so a row needs no request.
  const { data: parcel } = usePackage(packageId, { enabled: false });
  const { customer } = parcel;

  return (
    <View>
      <ListRow
        icon={customer ? 'checkmark' : 'help'}
        tone={customer ? 'success' : 'warning'}
        title={joinDetails(customer?.fullName ?? 'Unmatched', formatWeight(parcel.weightLb))}
        subtitle={parcel.trackingNumber}
        value={photo && !hasUploadFailed ? 'Sending photo…' : formatRecency(parcel.receivedAt)}
        trailing={null}
        onPress={() => navigation.navigate('StaffPackageDetail', { packageId })}
      />
      {hasUploadFailed && (
        <Button
          compact
          variant="danger"
          icon="refresh"
          title="Photo not sent. Try again"
          style={styles.retry}
          onPress={() => onRetryPhoto(receipt)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ retry: { marginBottom: spacing.md } });
