import dayjs from 'dayjs';
import { Button } from '../../../components/base/Button';
import { ListRow } from '../../../components/base/ListRow';
import { DateTile } from '../../../components/delivery/DateTile';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useDeleteClosureDate } from '../../../hooks/deliverySettings';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { joinDetails } from '../../../utils/format';
import { formatDate, formatDateWithYear } from '../../../utils/formatDate';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';

export function ClosureRow({ closure }) {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const deleteMutation = useDeleteClosureDate();
  const dateText = formatDate(closure.date);

  async function confirmReopening() {
    const isConfirmed = await confirm({
      title: `Reopen ${dateText}?`,
      message: 'Customers will be able to book deliveries for this day.',
      confirmLabel: 'Reopen date',
      cancelLabel: 'Keep closed',
      icon: 'calendar-outline',
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(closure.date, {
      onSuccess: () => showSuccessToast(`${dateText} is open again`),
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  return (
    <ListRow
      leading={<DateTile date={closure.date} tone="warning" />}
      title={formatDateWithYear(closure.date)}
      subtitle={joinDetails(dayjs(closure.date).format('dddd'), closure.reason)}
      action={
        <Button
          compact
          variant="neutral"
          title="Reopen"
          aria-label={`Reopen ${dateText}`}
          loading={deleteMutation.isPending}
          disabled={!isOnline}
          onPress={confirmReopening}
        />
      }
    />
  );
}
