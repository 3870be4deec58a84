import { act, waitFor } from '@testing-library/react-native';
import { uploadFile } from '../services/upload';
import { apiMock } from '../testing/apiMock';
import { buildPickedFile } from '../testing/builders/pickedFile';
import { createDeferred } from '../testing/createDeferred';
import { renderQueryHook } from '../testing/renderQueryHook';
import { useUploadMutation } from './useUploadMutation';

async function startUpload() {
  const response = createDeferred();
  apiMock.onPost('/files').reply(() => response.promise);
  const { result } = renderQueryHook(() =>
    useUploadMutation({ mutationFn: (body, options) => uploadFile('/files', body, options) }),
  );
  await act(async () => result.current.mutate({ file: buildPickedFile() }));
  return { result, response };
}

test('reports the progress of the request', async () => {
  const { result } = await startUpload();

  act(() => apiMock.history.post[0].onUploadProgress({ progress: 0.4 }));

  expect(result.current.progress).toBe(0.4);
});

test('fails with the code cancelled when it is cancelled', async () => {
  const { result, response } = await startUpload();

  result.current.cancel();
  response.resolve([201]);

  await waitFor(() => expect(result.current.error?.code).toBe('cancelled'));
});
