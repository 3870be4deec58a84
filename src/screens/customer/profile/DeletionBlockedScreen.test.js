import { buildPackage } from '../../../testing/builders/package';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { DeletionBlockedScreen } from './DeletionBlockedScreen';

test('opens a package that blocks the deletion', async () => {
  const parcel = buildPackage({ description: 'Air fryer' });
  const { onNavigate } = await renderScreen(DeletionBlockedScreen, {
    params: { parcels: [parcel] },
  });

  await pressButton(/Air fryer/);

  expect(onNavigate).toHaveBeenCalledWith('PackageDetail', { packageId: parcel.id });
});
