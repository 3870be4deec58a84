import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/base/IconButton';
import { TextField } from '../../../components/form/TextField';
import { ScannerSheet } from '../../../components/scanner/ScannerSheet';
import { getNextKeyProps } from '../../../hooks/useFormSubmit';
import { spacing } from '../../../styles/theme';
import { buildTextRules } from './textRules';

export function TrackingNumberField({ form }) {
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <TextField
        keepsLineBreaks
        control={form.control}
        name="trackingNumber"
        rules={buildTextRules('Enter the tracking number.', 100)}
        label="Tracking number"
        placeholder="Paste, type or scan it"
        hint="It’s in the store’s shipping e-mail."
        autoCapitalize="characters"
        autoCorrect={false}
        suffix={
          <IconButton
            icon="barcode-outline"
            label="Scan barcode"
            color="primary"
            style={styles.scanButton}
            onPress={() => setIsScanning(true)}
          />
        }
        {...getNextKeyProps(form, 'description')}
      />
      <ScannerSheet
        visible={isScanning}
        onScan={(barcode) =>
          form.setValue('trackingNumber', barcode, { shouldDirty: true, shouldValidate: true })
        }
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ scanButton: { marginRight: -spacing.md } });
