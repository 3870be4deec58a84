import {
  formatCount,
  formatFileSize,
  formatInitials,
  formatJmd,
  formatParcelSize,
  formatPhone,
  formatUsd,
} from './format';

test.each([
  [2600, 'J$2,600'],
  [162.5, 'J$162.50'],
  [0, 'J$0'],
  [null, ''],
])('formats %s Jamaican dollars as %j', (amount, expected) => {
  expect(formatJmd(amount)).toBe(expected);
});

test('always shows the cents of US dollars', () => {
  expect(formatUsd(1250)).toBe('US$1,250.00');
});

test.each([
  [0, '0 packages'],
  [1, '1 package'],
  [3000, '3,000 packages'],
])('counts %d as %j', (count, expected) => {
  expect(formatCount(count, 'package')).toBe(expected);
});

test.each([
  ['USA', 'air', '40 lb'],
  ['USA', 'sea', '11 cu ft'],
  ['CN', 'sea', '40 lb'],
])('measures a %s %s package as %j', (origin, mode, expected) => {
  expect(formatParcelSize({ origin, mode, weightLb: 40, cubicFt: 11 })).toBe(expected);
});

test.each([
  [200, '1 KB'],
  [2.44 * 1048576, '2.4 MB'],
])('formats %d bytes as %j', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  ['+18765550142', '(876) 555-0142'],
  ['+442079460000', '+442079460000'],
])('formats the phone number %s as %j', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test.each([
  [' keisha a. brown ', 'KB'],
  ['Andre', 'A'],
  ['', ''],
])('abbreviates %j to %j', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});
