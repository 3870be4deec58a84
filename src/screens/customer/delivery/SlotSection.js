import dayjs from 'dayjs';
import { useState } from 'react';
import { Banner } from '../../../components/base/Banner';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { Field } from '../../../components/form/Field';
import { Section } from '../../../components/layout/Section';
import { SLOT_WINDOW_OPTIONS } from '../../../constants/deliveryStatus';
import { usePlatform } from '../../../context/PlatformContext';
import { useFormField } from '../../../hooks/useFormField';
import { formatDate } from '../../../utils/formatDate';
import { DateStrip } from './DateStrip';

const WEEKEND_DAYS = [0, 6];

function describeUnavailableDate(date) {
  const cause = WEEKEND_DAYS.includes(dayjs(date).day())
    ? 'we don’t deliver on weekends'
    : 'it’s a holiday or we’re closed';
  return `${formatDate(date)} isn’t available: ${cause}. Your date hasn’t changed.`;
}

/** The `slotDate` and `slotWindow` fields. */
export function SlotSection({ form, bookableDates }) {
  const { DatePicker } = usePlatform();
  const { field, fieldState } = useFormField({ control: form.control, name: 'slotDate' });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  // The system calendars take a range, and cannot disable the days within it.
  function selectDate(date) {
    setIsCalendarOpen(false);
    if (bookableDates.includes(date)) {
      form.clearErrors('slotDate');
      field.onChange(date);
    } else {
      form.setError('slotDate', { message: describeUnavailableDate(date) });
    }
  }

  if (bookableDates.length === 0) {
    return (
      <Section title="When">
        <Banner
          tone="warning"
          title="No delivery dates are open"
          message="Check again in a few days, or collect at your branch."
        />
      </Section>
    );
  }
  return (
    <Section title="When" actionLabel="Open calendar" onAction={() => setIsCalendarOpen(true)}>
      <Field error={fieldState.error?.message}>
        <DateStrip dates={bookableDates} value={field.value} onChange={selectDate} />
      </Field>
      <ChoiceField control={form.control} name="slotWindow" options={SLOT_WINDOW_OPTIONS} />
      {isCalendarOpen && (
        <DatePicker
          value={field.value || null}
          minimumDate={bookableDates[0]}
          maximumDate={bookableDates.at(-1)}
          onSelect={selectDate}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </Section>
  );
}
