import { screen } from '@testing-library/react-native';
import { apiMock } from '../../testing/apiMock';
import { buildPackage } from '../../testing/builders/package';
import { buildPackageDocument } from '../../testing/builders/packageDocument';
import { buildPickedFile } from '../../testing/builders/pickedFile';
import { pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { PackageFiles } from './PackageFiles';

const permit = buildPackageDocument({ id: 'permit-1', kind: 'commercial', name: 'permit.pdf' });

function renderFiles(overrides) {
  return renderScreen(() => <PackageFiles parcel={buildPackage(overrides)} />);
}

test('opens the current invoice in the viewer', async () => {
  const invoice = buildPackageDocument();
  const { onNavigate } = await renderFiles({ invoice });

  await pressButton('View receipt.pdf');

  const { fileUrl, mimeType } = invoice;
  expect(onNavigate).toHaveBeenCalledWith('FileViewer', { title: 'Invoice', fileUrl, mimeType });
});

test('offers only viewing once uploads are closed', async () => {
  await renderFiles({ acceptsUploads: false, documents: [permit] });

  expect(screen.getByRole('button')).toHaveAccessibleName('View permit.pdf');
});

test('uploads a chosen document', async () => {
  apiMock.onPost('/packages/package-1/documents').reply(201, permit);
  const { platform } = await renderFiles();
  platform.filePicker.pickPdf.mockResolvedValue(buildPickedFile());

  await pressButton('Add a document');
  await pressButton('Choose a PDF');

  expect(await screen.findByText('Document added')).toBeOnTheScreen();
});

test('reopens the chooser when the camera permission is denied', async () => {
  const { platform } = await renderFiles();
  platform.filePicker.takePhoto.mockRejectedValue({ code: 'permission_denied', canAskAgain: true });

  await pressButton('Add a document');
  await pressButton('Take a photo');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeEnabled();
});

test('removes a document after a confirmation', async () => {
  apiMock.onDelete('/documents/permit-1').reply(204);
  await renderFiles({ documents: [permit] });

  await pressButton('Remove permit.pdf');
  await pressButton('Remove');

  expect(await screen.findByText('Document removed')).toBeOnTheScreen();
});

test('says why a sixth document cannot be added', async () => {
  const documents = Array.from({ length: 5 }, (_, index) => ({ ...permit, id: `permit-${index}` }));

  await renderFiles({ documents });

  expect(screen.getByRole('button', { name: 'Add a document' })).toBeDisabled();
  expect(screen.getByText(/holds 5 documents/)).toBeOnTheScreen();
});
