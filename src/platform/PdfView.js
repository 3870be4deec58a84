import Pdf from 'react-native-pdf';

/** @param {import('./types').PdfViewProps} props */
export function PdfView({ uri, onError, style }) {
  return <Pdf source={{ uri }} onError={onError} style={style} />;
}
