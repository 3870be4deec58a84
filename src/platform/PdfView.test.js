import { render, screen } from '@testing-library/react-native';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

test('opens the local file', () => {
  render(<PdfView uri="file:///cache/certificate.pdf" onError={jest.fn()} />);

  expect(screen.root).toHaveProp('source', { uri: 'file:///cache/certificate.pdf' });
});

test('reports a file that cannot be displayed', () => {
  const onError = jest.fn();
  const error = new Error('File not in PDF format or corrupted');
  render(<PdfView uri="file:///cache/certificate.pdf" onError={onError} />);

  screen.root.props.onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
