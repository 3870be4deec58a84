import dayjs from 'dayjs';
import { formatDateWithYear, formatRelativeDay } from './format';

const MAX_MONTHS_WITHOUT_YEAR = 6;

/** The heading of a day's rows: `Today`, `Mon 11 Jan` or, for an old one, `11 Jan 2026` */
export function formatDayHeading(timestamp) {
  const isRecent = dayjs().diff(dayjs(timestamp).startOf('day'), 'month') < MAX_MONTHS_WITHOUT_YEAR;
  return isRecent ? formatRelativeDay(timestamp) : formatDateWithYear(timestamp);
}
