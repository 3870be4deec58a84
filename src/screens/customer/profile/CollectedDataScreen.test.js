import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { CollectedDataScreen } from './CollectedDataScreen';

test('leads to data deletion', async () => {
  const { onNavigate } = await renderScreen(CollectedDataScreen);

  await pressButton(/Data deletion/);

  expect(onNavigate).toHaveBeenCalledWith('DataDeletion', undefined);
});
