import {
  formatDate,
  formatDateTime,
  formatElapsed,
  formatRecency,
  formatRelativeDay,
} from './formatDate';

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
