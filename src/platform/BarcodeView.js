import { CameraView } from 'expo-camera';
import { useRef } from 'react';

// Leaves out retail codes (EAN, UPC) and routing codes (PDF417, Data Matrix), which are printed on
// the same box but are not tracking numbers. QR is for a customer's account code.
const SCANNER_SETTINGS = { barcodeTypes: ['code128', 'code39', 'codabar', 'itf14', 'qr'] };

// The camera reports every frame. A barcode counts again only after this long without a report.
const RESCAN_INTERVAL_MS = 3000;

/** @param {import('./types').BarcodeViewProps} props */
export function BarcodeView({ onScan, isTorchOn, style }) {
  const reportTimes = useRef(new Map());

  function handleBarcode({ data }) {
    const now = Date.now();
    const previousTime = reportTimes.current.get(data) ?? -Infinity;
    reportTimes.current.set(data, now);
    if (now - previousTime >= RESCAN_INTERVAL_MS) onScan(data);
  }

  return (
    <CameraView
      barcodeScannerSettings={SCANNER_SETTINGS}
      enableTorch={isTorchOn}
      onBarcodeScanned={handleBarcode}
      style={style}
    />
  );
}
