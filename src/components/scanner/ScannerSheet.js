import { useRef } from 'react';
import { Sheet } from '../overlay/Sheet';
import { Scanner } from './Scanner';

/**
 * A Sheet that reads one barcode and closes. `onScan` runs after the sheet is gone, so it can
 * navigate or open another Sheet.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} [props.title]
 * @param {(barcode: string) => void} props.onScan
 * @param {() => void} props.onClose
 */
export function ScannerSheet({ visible, title = 'Scan a barcode', onScan, onClose }) {
  const barcodeRef = useRef(null);

  function handleScan(barcode) {
    barcodeRef.current ??= barcode;
    onClose();
  }

  function reportBarcode() {
    const barcode = barcodeRef.current;
    barcodeRef.current = null;
    if (barcode) onScan(barcode);
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      subtitle="Hold the code inside the frame."
      onClose={onClose}
      onDismissed={reportBarcode}
    >
      <Scanner height={260} onScan={handleScan} />
    </Sheet>
  );
}
