import dayjs from 'dayjs';
import { formatCount } from './format';

const RELATIVE_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const DAYS_PER_WEEK = 7;
const MAX_MONTHS_WITHOUT_YEAR = 6;

// These functions take a timestamp or a YYYY-MM-DD date. dayjs parses a date as local
// midnight, so it is the same calendar day in every time zone.

function countDaysFromToday(value) {
  return dayjs(value).startOf('day').diff(dayjs().startOf('day'), 'day');
}

function formatPastDay(value) {
  const dayOffset = countDaysFromToday(value);
  if (RELATIVE_DAYS[dayOffset]) return RELATIVE_DAYS[dayOffset];
  if (dayOffset < 0 && dayOffset > -DAYS_PER_WEEK) return dayjs(value).format('ddd');
  return dayjs(value).format(dayjs().isSame(value, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** `Mon 11 Jan` */
export function formatDate(value) {
  return dayjs(value).format('ddd D MMM');
}

/** `11 Jan 2027` */
export function formatDateWithYear(value) {
  return dayjs(value).format('D MMM YYYY');
}

/** `Friday 8 January` */
export function formatLongDate(value) {
  return dayjs(value).format('dddd D MMMM');
}

/** `2:40 PM` */
export function formatTime(value) {
  return dayjs(value).format('h:mm A');
}

/** `Yesterday`, `Today`, `Tomorrow` or `Mon 11 Jan` */
export function formatRelativeDay(value) {
  return RELATIVE_DAYS[countDaysFromToday(value)] ?? formatDate(value);
}

/** `Today, 9:12 AM`, `Thu, 2:40 PM` within the last week, or `4 Jan, 10:18 AM` */
export function formatDateTime(value) {
  return `${formatPastDay(value)}, ${formatTime(value)}`;
}

/** For a list row: `9:12 AM` today, then `Yesterday`, `Mon` or `4 Jan` */
export function formatRecency(value) {
  return countDaysFromToday(value) === 0 ? formatTime(value) : formatPastDay(value);
}

/** The time since `value` in its largest unit: `40 minutes`, `3 hours` or `2 days` */
export function formatElapsed(value) {
  const now = dayjs();
  const unit = ['day', 'hour'].find((candidate) => now.diff(value, candidate) > 0) ?? 'minute';
  return formatCount(Math.max(now.diff(value, unit), 1), unit);
}

/** The heading of a day's rows: `Today`, `Mon 11 Jan` or, for an old one, `11 Jan 2026` */
export function formatDayHeading(timestamp) {
  const isRecent = dayjs().diff(dayjs(timestamp).startOf('day'), 'month') < MAX_MONTHS_WITHOUT_YEAR;
  return isRecent ? formatRelativeDay(timestamp) : formatDateWithYear(timestamp);
}
