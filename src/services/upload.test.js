import { apiMock } from '../testing/apiMock';
import { buildPickedFile } from '../testing/builders/pickedFile';
import { uploadFile } from './upload';

const PATH = '/packages/1/invoice';
const LIMIT_BYTES = 10 * 1_048_576;

test('sends the file with the fields that have a value', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const file = buildPickedFile();
  apiMock.onPost(PATH).reply(201);

  await uploadFile(PATH, { file, declaredValueUsd: 12.5, description: null });

  expect(append.mock.calls).toEqual([
    ['declaredValueUsd', '12.5'],
    ['file', file.formPart],
  ]);
});

test('accepts a file of exactly the limit', async () => {
  apiMock.onPost(PATH).reply(201, { id: 'invoice-1' });

  const upload = uploadFile(PATH, { file: buildPickedFile({ sizeBytes: LIMIT_BYTES }) });

  await expect(upload).resolves.toEqual({ id: 'invoice-1' });
});

test.each([
  [0, 'This file is empty'],
  [LIMIT_BYTES + 1, 'larger than 10 MB'],
])('refuses a file of %d bytes without a request', async (sizeBytes, expectedMessage) => {
  const upload = uploadFile(PATH, { file: buildPickedFile({ sizeBytes }) });

  await expect(upload).rejects.toThrow(expectedMessage);
  expect(apiMock.history.post).toHaveLength(0);
});

test("gives the size message for a proxy's 413", async () => {
  apiMock.onPost(PATH).reply(413, 'Request Entity Too Large');

  await expect(uploadFile(PATH, { file: buildPickedFile() })).rejects.toThrow('larger than 10 MB');
});

test('gives an interrupted upload its own message', async () => {
  apiMock.onPost(PATH).networkError();

  await expect(uploadFile(PATH, { file: buildPickedFile() })).rejects.toThrow('was interrupted');
});

test('sends only the fields when the file is absent', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  apiMock.onPost('/support-threads/1/messages').reply(201);

  await uploadFile('/support-threads/1/messages', { text: 'Hello', file: null });

  expect(append.mock.calls).toEqual([['text', 'Hello']]);
});
