import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { IconButton } from '../../../components/base/IconButton';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Scanner } from '../../../components/scanner/Scanner';
import { TrackingNumberField } from '../../../components/warehouse/TrackingNumberField';
import { useManifest } from '../../../hooks/manifests';
import { formatCount, joinDetails } from '../../../utils/format';
import { ScanResults } from './ScanResults';
import { useManifestScans } from './useManifestScans';

/** Params: `manifestId`. */
export function ManifestScanScreen({ navigation, route }) {
  const { manifestId } = route.params;
  const { data: manifest } = useManifest(manifestId);
  const { scans, addBarcode } = useManifestScans(manifestId);
  const form = useForm({ defaultValues: { trackingNumber: '' } });

  // The field is cleared before the request, because a hardware scanner types the next number at once.
  function addTypedNumber() {
    const trackingNumber = form.getValues('trackingNumber').trim();
    form.setValue('trackingNumber', '');
    form.setFocus('trackingNumber');
    if (trackingNumber) addBarcode(trackingNumber);
  }

  const header = (
    <Header
      back
      title="Scan boxes"
      subtitle={
        manifest && joinDetails(formatCount(manifest.packageCount, 'package'), manifest.reference)
      }
    >
      <Scanner onScan={addBarcode} />
    </Header>
  );

  return (
    <Screen header={header} footer={<Button title="Done" onPress={() => navigation.goBack()} />}>
      <TrackingNumberField
        control={form.control}
        placeholder="Scan or type"
        keepsLineBreaks={false}
        blurOnSubmit={false}
        returnKeyType="go"
        suffix={
          <IconButton
            icon="add"
            tone="success"
            label="Add this number"
            style={styles.addButton}
            onPress={addTypedNumber}
          />
        }
        onSubmitEditing={addTypedNumber}
      />
      <ScanResults scans={scans} />
    </Screen>
  );
}

const styles = StyleSheet.create({ addButton: { marginRight: -10 } });
