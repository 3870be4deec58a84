import { View } from 'react-native';

/**
 * Embeds the browser's PDF viewer, which shows its own message for a damaged file and never calls
 * `onError`.
 * @param {import('../../src/platform/types').PdfViewProps} props
 */
export function PdfView({ uri, style }) {
  return (
    <View style={style}>
      <iframe title="PDF document" src={`${uri}#toolbar=0&view=FitH`} style={frameStyle} />
    </View>
  );
}

const frameStyle = { flex: 1, width: '100%', minHeight: 0, border: 0 };
