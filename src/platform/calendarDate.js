import dayjs from 'dayjs';

/** Formats `date` as `YYYY-MM-DD` in the phone's time zone, which the pickers display. */
export function formatCalendarDate(date) {
  return dayjs(date).format('YYYY-MM-DD');
}

/**
 * Returns the date to preselect: `value` or today, clamped to the allowed range.
 * @param {{ value?: string | null, minimumDate?: string, maximumDate?: string }} dates
 */
export function getInitialDate({ value, minimumDate, maximumDate }) {
  const date = value || formatCalendarDate(new Date());
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

/**
 * Converts `YYYY-MM-DD` strings to the native picker's props. dayjs parses them as local midnight;
 * `new Date` would parse them as UTC midnight, which is the previous day in Jamaica.
 * @param {{ value: string, minimumDate?: string, maximumDate?: string }} dates
 */
export function toPickerDates({ value, minimumDate, maximumDate }) {
  return {
    value: dayjs(value).toDate(),
    minimumDate: minimumDate && dayjs(minimumDate).toDate(),
    maximumDate: maximumDate && dayjs(maximumDate).endOf('day').toDate(),
  };
}
