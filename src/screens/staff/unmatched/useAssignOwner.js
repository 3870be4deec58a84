import { useCorrectPackage } from '../../../hooks/warehouse';
import { getErrorMessage } from '../../../services/apiError';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';

/**
 * Gives a package to a customer, and reports the result in a toast.
 * @param {string} packageId
 * @returns {{ assignOwner: (customer: { id: string, fullName: string }) => Promise<boolean>, pendingCustomerId: string | null }}
 */
export function useAssignOwner(packageId) {
  const correction = useCorrectPackage(packageId);

  async function assignOwner(customer) {
    try {
      const { trackingNumber } = await correction.mutateAsync({ userId: customer.id });
      showSuccessToast(`Assigned to ${customer.fullName}`, trackingNumber);
      return true;
    } catch (error) {
      showErrorToast(getErrorMessage(error));
      return false;
    }
  }

  return {
    assignOwner,
    pendingCustomerId: correction.isPending ? correction.variables.userId : null,
  };
}
