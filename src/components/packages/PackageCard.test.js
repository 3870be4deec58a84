import { renderAsync, screen } from '@testing-library/react-native';
import { PackageCard } from './PackageCard';

function renderCard(overrides, cardProps) {
  const parcel = {
    trackingNumber: '1Z999AA10123456784',
    description: 'Running shoes',
    store: '',
    courier: 'UPS',
    origin: 'USA',
    mode: 'air',
    status: 'in_transit',
    weightLb: null,
    estimatedChargeJmd: null,
    ...overrides,
  };
  return renderAsync(<PackageCard parcel={parcel} onPress={jest.fn()} {...cardProps} />);
}

test.each([
  ['At Florida warehouse', { status: 'received_warehouse' }],
  ['At China warehouse', { status: 'received_warehouse', origin: 'CN' }],
  ['Closed', { status: 'exception', mainStatus: 'customs', closedAt: '2027-01-08T10:00:00Z' }],
  ['Invoice needed', { needsInvoice: true }],
  ['Value US$49.99', { status: 'prealerted', declaredValueUsd: 49.99 }],
  ['21 Dec 2020', { status: 'delivered', events: [{ at: '2020-12-21T18:00:00Z' }] }],
  ['UPS package', { description: '' }],
  ['3.2 lb · J$2,600', { weightLb: 3.2, estimatedChargeJmd: 2600 }],
])('shows %j for %j', async (expected, overrides) => {
  await renderCard(overrides);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a package on hold keeps the progress of its last main status', async () => {
  await renderCard({ status: 'on_hold', mainStatus: 'customs' });

  expect(screen.getByLabelText('Step 3 of 5')).toBeOnTheScreen();
});

test('is a checkbox while selecting', async () => {
  await renderCard({}, { selected: true });

  expect(screen.getByRole('checkbox', { name: /Running shoes/ })).toBeChecked();
});
