import { useState } from 'react';
import { Keyboard } from 'react-native';
import { SearchField } from '../base/SearchField';
import { ScannerSheet } from './ScannerSheet';

/** A SearchField whose barcode button scans into the field. It takes the SearchField's props. */
export function ScanSearchField(fieldProps) {
  const [isScanning, setIsScanning] = useState(false);

  function startScanning() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  return (
    <>
      <SearchField {...fieldProps} onScan={startScanning} />
      <ScannerSheet
        visible={isScanning}
        onScan={fieldProps.onChangeText}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
