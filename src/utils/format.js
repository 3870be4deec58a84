import dayjs from 'dayjs';

const DECIMAL = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const CENTS = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});
const RELATIVE_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const DAYS_PER_WEEK = 7;
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** `1,250.5` */
export function formatNumber(value) {
  return DECIMAL.format(value);
}

/** `J$2,600`, with cents only where there are some; '' for an absent amount. */
export function formatJmd(amount) {
  if (!Number.isFinite(amount)) return '';
  return `J$${Number.isInteger(amount) ? DECIMAL.format(amount) : CENTS.format(amount)}`;
}

/** `US$89.99`; '' for an absent amount. */
export function formatUsd(amount) {
  return Number.isFinite(amount) ? `US$${CENTS.format(amount)}` : '';
}

/** `3.2 lb`; '' for an absent weight. */
export function formatWeight(weightLb) {
  return Number.isFinite(weightLb) ? `${formatNumber(weightLb)} lb` : '';
}

/** `11 cu ft`; '' for an absent volume. */
export function formatVolume(cubicFt) {
  return Number.isFinite(cubicFt) ? `${formatNumber(cubicFt)} cu ft` : '';
}

/** `340 KB` or `2.4 MB` */
export function formatFileSize(sizeBytes) {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  return `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}

/** `1 package` or `3,000 packages` */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `Nike · 3.2 lb`, leaving out empty parts. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** The measure that a package is priced by: volume for Florida sea, otherwise weight. */
export function formatParcelSize({ origin, mode, weightLb, cubicFt }) {
  return origin === 'USA' && mode === 'sea' && cubicFt
    ? formatVolume(cubicFt)
    : formatWeight(weightLb);
}

/** The description, or a generic title for a package received without a pre-alert. */
export function formatParcelTitle({ description, store, courier }) {
  const sender = store || courier;
  return description || (sender ? `${sender} package` : 'Package');
}

/** `(876) 555-0142` for a +1 number in E.164; any other number is unchanged. */
export function formatPhone(phone) {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

/** `KB` for `Keisha A. Brown` */
export function formatInitials(name) {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

// The functions below take a timestamp or a YYYY-MM-DD date. dayjs parses a date as local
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
