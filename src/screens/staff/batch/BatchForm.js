import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/base/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FormSkeleton } from '../../../components/feedback/FormSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { PACKAGE_STATUSES } from '../../../constants/packageStatus';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { BatchFields } from './BatchFields';
import { SelectionSummary } from './SelectionSummary';
import { useBatchForm } from './useBatchForm';

/**
 * A whole screen that changes the status of `selection`.
 * @param {object} props
 * @param {import('../../../services/schema').PackageSelection} props.selection
 * @param {string} [props.initialStatus]
 * @param {(outcome: import('./BatchOutcome').Outcome) => void} props.onFinished
 */
export function BatchForm({ selection, initialStatus, onFinished }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { form, optionsQuery, selectedOption, isPending, submitBatch } = useBatchForm({
    selection,
    initialStatus,
    onFinished,
  });
  const hasOptions = optionsQuery.data?.options.length > 0;

  const footer = hasOptions && (
    <Button
      title={
        selectedOption
          ? `Set to ${PACKAGE_STATUSES[selectedOption.status].label}`
          : 'Choose a status'
      }
      loading={isPending}
      disabled={!selectedOption}
      disabledReason={!isOnline && 'Connect to update the status.'}
      onPress={submitBatch}
    />
  );

  return (
    <Screen header={<Header back title="Update status" />} footer={footer}>
      <SelectionSummary selection={selection} />
      <QueryView query={optionsQuery} skeleton={<FormSkeleton />}>
        {(statusOptions) =>
          hasOptions ? (
            <BatchFields
              form={form}
              statusOptions={statusOptions}
              selectedOption={selectedOption}
            />
          ) : (
            <EmptyState
              title="No status is available"
              message="A pre-alert moves only when it is received, a closed package never moves, and a held one doesn’t move with its manifest."
              actionLabel="Change the selection"
              onAction={() => navigation.goBack()}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
