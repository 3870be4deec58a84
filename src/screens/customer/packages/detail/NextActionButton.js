import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../../components/base/Button';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { getNextAction, PACKAGE_ACTIONS } from './nextAction';

export function NextActionButton({ parcel }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const action = getNextAction(parcel);
  const isOptional = action === PACKAGE_ACTIONS.askSupport && parcel.status === parcel.mainStatus;
  return (
    <Button
      title={action.title}
      icon={action.icon}
      variant={isOptional ? 'soft' : 'primary'}
      disabledReason={!isOnline && action.offlineReason}
      onPress={() => action.openScreen(navigation, parcel)}
    />
  );
}
