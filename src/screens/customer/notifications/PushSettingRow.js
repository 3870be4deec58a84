import { ListRow } from '../../../components/base/ListRow';
import { Switch } from '../../../components/base/Switch';
import { useSession } from '../../../context/SessionContext';
import { useUpdateProfile } from '../../../hooks/profile';
import { getErrorMessage } from '../../../services/apiError';
import { showErrorToast } from '../../../utils/toast';

const showError = (error) => showErrorToast('Setting not saved', getErrorMessage(error));

/** A switch that saves the profile field `name` at once. Other props go to the ListRow. */
export function PushSettingRow({ name, title, disabled, ...rowProps }) {
  const { user } = useSession();
  const { mutate: updateProfile, isPending, variables } = useUpdateProfile();
  return (
    <ListRow
      title={title}
      action={
        <Switch
          label={title}
          value={isPending ? variables[name] : user[name]}
          disabled={disabled || isPending}
          onChange={(isEnabled) => updateProfile({ [name]: isEnabled }, { onError: showError })}
        />
      }
      {...rowProps}
    />
  );
}
