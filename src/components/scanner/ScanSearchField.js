import { useState } from 'react';
import { SearchField } from '../base/SearchField';
import { ScannerSheet } from './ScannerSheet';

/** A SearchField whose barcode button scans into the field. It takes the SearchField's props. */
export function ScanSearchField(fieldProps) {
  const [isScanning, setIsScanning] = useState(false);

  return (
    <>
      <SearchField {...fieldProps} onScan={() => setIsScanning(true)} />
      <ScannerSheet
        visible={isScanning}
        onScan={fieldProps.onChangeText}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
