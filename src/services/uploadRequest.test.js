import { buildPickedFile } from '../testing/builders/pickedFile';
import { uploadFile } from './upload';

// The other tests use axios's Node build. These use the build, the FormData and the XMLHttpRequest
// of a phone, and inspect what reaches the native networking module.
jest.mock('axios', () => {
  global.FormData = require('react-native/Libraries/Network/FormData').default;
  global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  return require('axios/dist/browser/axios.cjs');
});
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: jest.fn(), sendRequest: (...args) => mockSendRequest(...args) },
}));

const mockSendRequest = jest.fn();

function captureRequest(body) {
  return new Promise((resolve, reject) => {
    mockSendRequest.mockImplementation((_method, _trackingName, _url, headers, formData) =>
      resolve({ headers, parts: formData.getParts() }),
    );
    uploadFile('https://api.example.com/upload', body).catch(reject);
  });
}

test.each([
  ['with a file', buildPickedFile()],
  ['without a file', null],
])('leaves the content type of a form %s to the system', async (_name, file) => {
  const { headers } = await captureRequest({ text: 'Hello', file });

  expect(Object.keys(headers)).toEqual(['accept']);
});

test('percent-encodes the file name, which the server decodes', async () => {
  const formPart = { uri: 'file:///cache/1.pdf', name: '发票 1.pdf', type: 'application/pdf' };

  const { parts } = await captureRequest({ file: buildPickedFile({ formPart }) });

  expect(parts[0].headers).toEqual({
    'content-disposition': 'form-data; name="file"; filename="%E5%8F%91%E7%A5%A8%201.pdf"',
    'content-type': 'application/pdf',
  });
});
