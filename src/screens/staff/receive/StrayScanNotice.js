import { ActionNotice } from './ActionNotice';

/** @param {{ barcode: string, onAccept: () => void, onIgnore: () => void }} props */
export function StrayScanNotice({ barcode, onAccept, onIgnore }) {
  return (
    <ActionNotice
      tone="info"
      icon="barcode-outline"
      title="Another barcode was scanned"
      message={barcode}
      actions={[
        { title: 'Ignore', variant: 'neutral', onPress: onIgnore },
        { title: 'Use this number', onPress: onAccept },
      ]}
    />
  );
}
