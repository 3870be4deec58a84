import { useNavigation } from '@react-navigation/native';
import { INVOICE_STATUSES } from '../../constants/packageStatus';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { Divider } from '../base/Divider';
import { IconText } from '../base/IconText';
import { Pill } from '../base/Pill';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { CommercialDocuments } from './CommercialDocuments';
import { DocumentRow } from './DocumentRow';

/**
 * A Card with the invoice and the commercial documents of a package, for every role. It has its
 * own headings.
 * @param {{ parcel: import('../../services/schema').Package }} props
 */
export function PackageFiles({ parcel }) {
  return (
    <Card>
      <InvoiceSummary parcel={parcel} />
      {(parcel.acceptsUploads || parcel.documents.length > 0) && (
        <>
          <Divider />
          <CommercialDocuments parcel={parcel} />
        </>
      )}
    </Card>
  );
}

function InvoiceSummary({ parcel }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { invoice, invoiceStatus, invoiceRejectReason, acceptsUploads } = parcel;
  return (
    <Stack gap="sm">
      <Stack gap="none">
        <Row wrap gap="sm" justify="space-between">
          <Text role="heading" aria-level={2} variant="label">
            Invoice
          </Text>
          <Pill {...INVOICE_STATUSES[invoiceStatus]} />
        </Row>
        {invoice ? (
          <DocumentRow document={invoice} />
        ) : (
          <Text variant="secondary" color="textMuted">
            Customs needs the store’s invoice or receipt.
          </Text>
        )}
        {invoiceStatus === 'rejected' && (
          <IconText icon="alert-circle" color="danger">
            Reason: {invoiceRejectReason}
          </IconText>
        )}
      </Stack>
      {acceptsUploads && (
        <Button
          compact
          variant="soft"
          icon={invoice ? 'swap-horizontal' : 'add'}
          title={invoice ? 'Replace invoice' : 'Add invoice'}
          disabledReason={!isOnline && 'Connect to send an invoice.'}
          onPress={() => navigation.navigate('InvoiceUpload', { packageId: parcel.id })}
        />
      )}
    </Stack>
  );
}
