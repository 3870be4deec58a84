import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { subscribeToEvent } from '../previewControls';

const BAR_WIDTHS = '3 2 1 1 4 2 1 3 2 1 1 2 5 1 2 3 1 1 3 2 4 1 1 2 2 3';

/**
 * Draws a label in place of the camera. A `scan` event reports its detail as a barcode, and a click
 * prompts for one.
 * @param {import('../../src/platform/types').BarcodeViewProps} props
 */
export function BarcodeView({ onScan, isTorchOn, style }) {
  useEffect(() => subscribeToEvent('scan', onScan), [onScan]);

  function promptForBarcode() {
    const barcode = window.prompt('Barcode to scan');
    if (barcode) onScan(barcode);
  }

  return (
    <View testID="barcode-view" style={[styles.camera, isTorchOn && styles.torchOn, style]}>
      <svg aria-hidden viewBox="0 0 226 66" width="63%" onClick={promptForBarcode}>
        <rect width="226" height="66" rx="4" fill="#FFFFFF" />
        <path d="M14 33h198" stroke="#111111" strokeWidth="46" strokeDasharray={BAR_WIDTHS} />
      </svg>
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#06140E' },
  torchOn: { backgroundColor: '#3B4A42' },
});
