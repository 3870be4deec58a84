import {
  formatCount,
  formatDate,
  formatDateTime,
  formatElapsed,
  formatFileSize,
  formatInitials,
  formatJmd,
  formatParcelSize,
  formatPhone,
  formatRecency,
  formatRelativeDay,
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

describe('on Friday 8 January 2027 at 3 PM', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T15:00') }));
  afterEach(() => jest.useRealTimers());

  test('a date keeps its calendar day', () => {
    expect(formatDate('2027-01-11')).toBe('Mon 11 Jan');
  });

  test.each([
    ['2027-01-07', 'Yesterday'],
    ['2027-01-08', 'Today'],
    ['2027-01-09', 'Tomorrow'],
    ['2027-01-11', 'Mon 11 Jan'],
  ])('the day %s is %j', (date, expected) => {
    expect(formatRelativeDay(date)).toBe(expected);
  });

  test.each([
    ['2027-01-08T09:12', '9:12 AM'],
    ['2027-01-07T23:59', 'Yesterday'],
    ['2027-01-02T10:00', 'Sat'],
    ['2027-01-01T10:00', '1 Jan'],
    ['2026-12-20T10:00', '20 Dec 2026'],
  ])('a row from %s reads %j', (timestamp, expected) => {
    expect(formatRecency(timestamp)).toBe(expected);
  });

  test('an event of this week shows its weekday and time', () => {
    expect(formatDateTime('2027-01-06T18:30')).toBe('Wed, 6:30 PM');
  });

  test.each([
    ['2027-01-08T15:00', '1 minute'],
    ['2027-01-08T14:20', '40 minutes'],
    ['2027-01-08T11:30', '3 hours'],
    ['2027-01-06T09:00', '2 days'],
  ])('the time since %s is %j', (timestamp, expected) => {
    expect(formatElapsed(timestamp)).toBe(expected);
  });
});
