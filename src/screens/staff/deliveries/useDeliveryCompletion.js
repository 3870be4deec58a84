import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFileChooser } from '../../../components/files/useFileChooser';
import { useDeliveryAction, useUploadDeliveryPhoto } from '../../../hooks/deliveries';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { showSuccessToast } from '../../../utils/toast';

/**
 * The state of CompleteDeliveryScreen. The delivery is recorded before its photo is sent, so a
 * failed upload cannot lose it.
 * @param {import('../../../services/schema').DeliveryRequest} delivery
 */
export function useDeliveryCompletion(delivery) {
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { recipientName: '' } });
  const [photo, setPhoto] = useState(null);
  const chooser = useFileChooser({ title: 'Delivery photo', photoOnly: true, onChoose: setPhoto });
  const actionMutation = useDeliveryAction(delivery.id);
  const upload = useUploadDeliveryPhoto(delivery.id);
  const hasUnsavedName = form.formState.isDirty && delivery.status !== 'delivered';
  const allowLeave = useLeaveGuard(hasUnsavedName || photo !== null);

  function closeScreen() {
    allowLeave();
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showSuccessToast('Delivery saved', delivery.customer.fullName);
    navigation.goBack();
  }

  function uploadPhoto() {
    upload.mutate(photo, { onSuccess: closeScreen });
  }

  const submitForm = useFormSubmit(form, actionMutation, {
    toVariables: ({ recipientName }) => ({ action: 'deliver', recipientName }),
    onSuccess: photo ? uploadPhoto : closeScreen,
  });

  return {
    form,
    photo,
    chooser,
    removePhoto: () => setPhoto(null),
    upload,
    isSaving: actionMutation.isPending,
    submitForm,
    uploadPhoto,
    closeScreen,
  };
}
