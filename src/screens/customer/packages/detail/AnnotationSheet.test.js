import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../../testing/apiMock';
import { buildPackage } from '../../../../testing/builders/package';
import { fillFields, pressButton } from '../../../../testing/interactions';
import { mockPackageList } from '../../../../testing/packageListMock';
import { renderScreen } from '../../../../testing/renderScreen';
import { AnnotationSheet } from './AnnotationSheet';

const parcel = buildPackage({ tags: ['Gift'] });

const getSavedAnnotations = () => getRequestBodies('patch', '/packages/package-1');

beforeEach(async () => {
  mockPackageList(() => [parcel], { tags: ['Gift', 'School'] });
  apiMock.onPatch('/packages/package-1').reply(200, parcel);
  await renderScreen(() => <AnnotationSheet visible parcel={parcel} onClose={jest.fn()} />);
});

test('saves typed tags that were not yet added, without duplicates', async () => {
  fillFields({ 'New tag': ' shop  stock, GIFT', Note: 'For Mum' });

  await pressButton('Save');

  expect(getSavedAnnotations()).toEqual([{ tags: ['Gift', 'shop stock'], note: 'For Mum' }]);
});

test('replaces a tag with a suggested one', async () => {
  await pressButton('Remove tag Gift');
  await pressButton('Add tag School');

  await pressButton('Save');

  expect(getSavedAnnotations()).toEqual([{ tags: ['School'], note: '' }]);
});

test('refuses a tag longer than 40 characters', async () => {
  fillFields({ 'New tag': 'a'.repeat(41) });

  await pressButton('Add');

  expect(screen.getByRole('alert', { name: 'Keep each tag to 40 characters.' })).toBeOnTheScreen();
});

test('asks before discarding a typed note', async () => {
  fillFields({ Note: 'For Mum' });

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
