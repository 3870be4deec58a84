import { render, screen } from '@testing-library/react-native';
import { buildEstimate } from '../../testing/builders/rates';
import { EstimateCard } from './EstimateCard';

test.each([
  ['3.2 lb is billed as 4 lb', {}],
  ['Billed as 25 cu ft', { basis: 'per_cuft', quantity: 25, billedUnits: 25 }],
  ['20% of US$150.00 at J$158', {}],
  ['Duty-free up to US$100.00', { dutyStatus: 'duty_free', dutyJmd: 0 }],
])('explains a line as "%s"', (expectedHint, overrides) => {
  render(<EstimateCard estimate={buildEstimate(overrides)} />);

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test('does not show an unknown duty as zero', () => {
  const estimate = buildEstimate({ dutyStatus: 'not_included', dutyJmd: 0, valueUsd: null });

  render(<EstimateCard estimate={estimate} />);

  expect(screen.getByText(/Duty not included/)).toBeOnTheScreen();
  expect(screen.queryByText('J$0')).not.toBeOnTheScreen();
});

test('shows no amount without an estimate', () => {
  render(<EstimateCard estimate={null} />);

  expect(screen.getByText('Estimate unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(/J\$/)).not.toBeOnTheScreen();
});
