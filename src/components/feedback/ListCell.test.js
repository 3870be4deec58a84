import { render, screen } from '@testing-library/react-native';
import { ListCell } from './ListCell';

const onLayout = jest.fn();
const event = { nativeEvent: { layout: { width: 390, height: 100 } } };

test('forwards a layout event', () => {
  render(<ListCell onLayout={onLayout} />);

  screen.root.props.onLayout(event);

  expect(onLayout).toHaveBeenCalledWith(event);
});

test('drops a layout event that arrives after the row is removed', () => {
  render(<ListCell onLayout={onLayout} />);
  const handleLayout = screen.root.props.onLayout;
  screen.unmount();

  handleLayout(event);

  expect(onLayout).not.toHaveBeenCalled();
});
