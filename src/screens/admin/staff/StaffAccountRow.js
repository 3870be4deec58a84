import { useState } from 'react';
import { Avatar } from '../../../components/base/Avatar';
import { ListRow } from '../../../components/base/ListRow';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { STAFF_ROLES } from '../../../constants/roles';
import { useSession } from '../../../context/SessionContext';
import { useUpdateStaffAccess } from '../../../hooks/staffAccounts';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { useBreakpoints } from '../../../styles/useBreakpoints';
import { joinDetails } from '../../../utils/format';
import { formatDateWithYear } from '../../../utils/formatDate';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';
import { listAccessChanges } from './accessChanges';

/**
 * A staff member, whose row opens the changes to their access.
 * @param {{ account: import('../../../services/schema').User, tone: import('../../../styles/theme').Tone }} props
 */
export function StaffAccountRow({ account, tone }) {
  const { id, fullName, email, role } = account;
  const isCurrentUser = useSession().user.id === id;
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { isNarrow } = useBreakpoints();
  const mutation = useUpdateStaffAccess();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function confirmChange(change) {
    const { access, title, question, icon, destructive, consequence, outcome } = change;
    const isConfirmed = await confirm({
      title: question,
      message: `${isCurrentUser ? 'You' : fullName} ${consequence}`,
      confirmLabel: `Yes, ${title.toLowerCase()}`,
      icon,
      destructive,
    });
    if (!isConfirmed) return;
    // A live update can move the row before the response, which would drop `mutate` callbacks.
    await mutation.mutateAsync({ id, ...access }).then(
      () => showSuccessToast(`${fullName} ${outcome}`),
      (error) => showErrorToast(getErrorMessage(error)),
    );
  }

  const actions = listAccessChanges(account).map((change) => ({
    title: change.title,
    subtitle: isOnline ? change.subtitle : 'Connect to change their access',
    icon: change.icon,
    destructive: change.destructive,
    disabled: !isOnline,
    onPress: () => confirmChange(change),
  }));

  return (
    <>
      <ListRow
        leading={<Avatar name={fullName} tone={tone} />}
        title={isCurrentUser ? `${fullName} (you)` : fullName}
        subtitle={mutation.isPending ? 'Saving…' : email}
        trailing={isNarrow ? null : undefined}
        disabled={mutation.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        visible={isSheetVisible}
        title={fullName}
        subtitle={joinDetails(
          STAFF_ROLES[role].label,
          `Added ${formatDateWithYear(account.createdAt)}`,
        )}
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
