import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/base/Banner';
import { formatWeight, joinDetails } from '../../../utils/format';
import { formatDateTime } from '../../../utils/formatDate';
import { ActionNotice } from './ActionNotice';
import { getAdditionalBoxId } from './useReceiptForm';

/**
 * Reports the boxes that were received under the form's tracking number, and confirms another.
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {import('../../../services/schema').Package[]} props.receivedPackages Newest first.
 * @param {() => void} props.onDiscard
 */
export function AlreadyReceivedNotice({ form, receivedPackages, onDiscard }) {
  const [trackingNumber, additionalBox] = useWatch({
    control: form.control,
    name: ['trackingNumber', 'additionalBox'],
  });
  const [{ customer, weightLb, receivedAt }] = receivedPackages;
  const boxCount = receivedPackages.length;

  function confirmAdditionalBox() {
    form.setValue('additionalBox', { id: randomUUID(), trackingNumber });
    form.setFocus(form.getValues('accountNumber') ? 'weightLb' : 'accountNumber');
  }

  if (getAdditionalBoxId({ additionalBox, trackingNumber })) {
    return (
      <Banner icon="copy-outline" message="Additional box: it becomes a package of its own." />
    );
  }

  return (
    <ActionNotice
      tone="warning"
      icon="alert-circle-outline"
      title={boxCount > 1 ? `Already received: ${boxCount} boxes` : 'Already received'}
      message={joinDetails(
        customer?.fullName ?? 'Unmatched',
        formatWeight(weightLb),
        formatDateTime(receivedAt),
      )}
      actions={[
        { title: 'Skip it', variant: 'neutral', onPress: onDiscard },
        { title: 'Additional box', icon: 'add', onPress: confirmAdditionalBox },
      ]}
    />
  );
}
