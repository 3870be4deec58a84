import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../components/overlay/ConfirmProvider';

/** @returns {() => Promise<boolean>} Asks whether to discard unsaved changes. */
export function useConfirmDiscard() {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
}

/**
 * Asks before the screen is removed while it has unsaved changes.
 * @param {boolean} hasUnsavedChanges Usually `form.formState.isDirty`.
 * @returns {() => void} `allowLeave`: call it after a successful save, before navigating.
 */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowLeave() {
    isLeaveAllowedRef.current = true;
  };
}
