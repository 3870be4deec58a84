import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Header } from './Header';

test('has no background colour, which would cover its gradient', () => {
  render(<Header title="Packages" />);

  const style = StyleSheet.flatten(screen.root.props.style);

  expect(style).toHaveProperty('borderBottomLeftRadius');
  expect(style).not.toHaveProperty('backgroundColor');
});
