import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../components/overlay/ConfirmProvider';

/**
 * Asks before the screen is removed while it has unsaved changes.
 * @param {boolean} hasUnsavedChanges Usually `form.formState.isDirty`.
 * @returns {() => void} `allowLeave`: call it after a successful save, before navigating.
 */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowedRef = useRef(false);

  const confirmDiscard = () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowLeave() {
    isLeaveAllowedRef.current = true;
  };
}
