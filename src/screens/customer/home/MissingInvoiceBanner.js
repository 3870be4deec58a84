import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/base/Banner';
import { formatCount } from '../../../utils/format';

/** @param {{ home: import('../../../services/schema').Home }} props */
export function MissingInvoiceBanner({ home: { invoiceNeededCount, invoiceNeededPackageId } }) {
  const navigation = useNavigation();
  const isSinglePackage = invoiceNeededCount === 1;

  function openPackages() {
    if (isSinglePackage)
      navigation.navigate('PackageDetail', { packageId: invoiceNeededPackageId });
    else navigation.navigate('Packages', { statusGroup: 'all', queue: 'needs_invoice' });
  }

  return (
    <Banner
      tone="warning"
      icon="document-text"
      title={`${formatCount(invoiceNeededCount, 'package needs', 'packages need')} an invoice`}
      message={`Upload ${isSinglePackage ? 'it' : 'them'} so we can clear customs.`}
      onPress={openPackages}
    />
  );
}
