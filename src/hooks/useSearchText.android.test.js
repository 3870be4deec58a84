import { screen } from '@testing-library/react-native';
import { SearchField } from '../components/base/SearchField';
import { fillFields } from '../testing/interactions';
import { pressBackButton } from '../testing/pressBackButton';
import { renderScreen } from '../testing/renderScreen';
import { useSearchText } from './useSearchText';

function SearchScreen() {
  return <SearchField placeholder="Search" {...useSearchText().inputProps} />;
}

test('the back button clears the search and keeps the screen open', async () => {
  const { isScreenOpen } = await renderScreen(SearchScreen);
  fillFields({ Search: 'shoes' });

  await pressBackButton();

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  expect(isScreenOpen()).toBe(true);
});

test('the back button closes the screen once the search is clear', async () => {
  const { isScreenOpen } = await renderScreen(SearchScreen);
  fillFields({ Search: 'shoes' });
  await pressBackButton();

  await pressBackButton();

  expect(isScreenOpen()).toBe(false);
});
