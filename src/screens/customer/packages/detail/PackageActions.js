import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../../components/base/ListCard';
import { ListRow } from '../../../../components/base/ListRow';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { DeletePreAlertButton } from './DeletePreAlertButton';
import { getNextAction, PACKAGE_ACTIONS } from './nextAction';

function ActionRow({ action, parcel }) {
  const navigation = useNavigation();
  const disabledReason = useIsOnline() ? undefined : action.offlineReason;
  return (
    <ListRow
      title={action.title}
      subtitle={disabledReason}
      icon={action.icon}
      disabled={Boolean(disabledReason)}
      onPress={() => action.openScreen(navigation, parcel)}
    />
  );
}

/** The actions that the footer does not offer. */
export function PackageActions({ parcel }) {
  const isPreAlert = parcel.status === 'prealerted';
  const actions = [isPreAlert && PACKAGE_ACTIONS.editPreAlert, PACKAGE_ACTIONS.askSupport].filter(
    (action) => action && action !== getNextAction(parcel),
  );
  if (actions.length === 0) return null;

  return (
    <>
      <ListCard>
        {actions.map((action) => (
          <ActionRow key={action.title} action={action} parcel={parcel} />
        ))}
      </ListCard>
      {isPreAlert && <DeletePreAlertButton parcel={parcel} />}
    </>
  );
}
