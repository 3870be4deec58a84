import { render, screen } from '@testing-library/react-native';
import { Text } from '../components/base/Text';
import { pressButton } from '../testing/interactions';
import { ErrorBoundary } from './ErrorBoundary';

test('mounts a tree that threw again on Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
