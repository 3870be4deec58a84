import { act, screen } from '@testing-library/react-native';

/** Reports `barcode` from the mounted camera of a fake platform. */
export async function scanBarcode(platform, barcode) {
  const { onScan } = screen.UNSAFE_getByType(platform.BarcodeView).props;
  await act(async () => onScan(barcode));
}
