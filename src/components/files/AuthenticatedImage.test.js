import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../testing/fakePlatform';
import { renderScreen } from '../../testing/renderScreen';
import { AuthenticatedImage } from './AuthenticatedImage';

test('announces a picture that did not download', async () => {
  const platform = createFakePlatform();
  platform.downloads.downloadFile.mockRejectedValue(new Error('status 404'));

  await renderScreen(() => <AuthenticatedImage fileUrl="/photo" title="Label" />, { platform });

  expect(await screen.findByRole('img', { name: 'Label, not loaded' })).toBeOnTheScreen();
});
