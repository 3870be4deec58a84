import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { IconText } from '../../../components/base/IconText';
import { ListCard } from '../../../components/base/ListCard';
import { Text } from '../../../components/base/Text';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { useClosureDates, useSaveClosureDate } from '../../../hooks/deliverySettings';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { formatDate } from '../../../utils/formatDate';
import { showSuccessToast } from '../../../utils/toast';
import { ClosureRow } from './ClosureRow';

export function ClosureDatesScreen() {
  const query = useClosureDates();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { date: '', reason: '' } });
  useLeaveGuard(form.formState.isDirty);
  const saveMutation = useSaveClosureDate();
  const submitForm = useFormSubmit(form, saveMutation, {
    onSuccess: ({ date }) => {
      form.reset();
      Keyboard.dismiss();
      showSuccessToast(`${formatDate(date)} is closed`, 'Check the board for existing bookings.');
    },
  });

  return (
    <Screen
      header={<Header back title="Closure dates" subtitle="Days without deliveries" />}
      footer={
        <Button
          title="Close this date"
          loading={saveMutation.isPending}
          disabledReason={!isOnline && 'Connect to close or reopen a date.'}
          onPress={submitForm}
        />
      }
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <Card>
        <DateField
          control={form.control}
          name="date"
          label="Date to close"
          rules={{ required: 'Choose a date.' }}
        />
        <TextField
          control={form.control}
          name="reason"
          label="Reason (optional)"
          placeholder="For example: stocktaking"
          returnKeyType="done"
        />
        <IconText icon="information-circle-outline">
          Closing a date stops new bookings. Deliveries that are already booked stay on the board.
        </IconText>
      </Card>
      <Section title="Upcoming closures">
        <QueryView compactError query={query} skeleton={<CardListSkeleton count={2} />}>
          {(closures) =>
            closures.length > 0 ? (
              <>
                <ListCard>
                  {closures.map((closure) => (
                    <ClosureRow key={closure.date} closure={closure} />
                  ))}
                </ListCard>
                <Text variant="caption" color="textMuted">
                  Weekends and public holidays are always closed.
                </Text>
              </>
            ) : (
              <EmptyState
                illustration="van"
                title="No closures planned"
                message="Weekends and public holidays are always closed. Add any other day above."
              />
            )
          }
        </QueryView>
      </Section>
    </Screen>
  );
}
