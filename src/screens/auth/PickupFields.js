import { useWatch } from 'react-hook-form';
import { SelectField } from '../../components/form/SelectField';
import { PARISH_OPTIONS } from '../../constants/parishes';

/** The `parish` and `defaultBranchId` fields. */
export function PickupFields({ control, branches }) {
  const branchId = useWatch({ control, name: 'defaultBranchId' });
  const branch = branches.find(({ id }) => id === branchId);
  return (
    <>
      <SelectField
        control={control}
        name="parish"
        label="Parish"
        placeholder="Where you live"
        options={PARISH_OPTIONS}
        rules={{ required: 'Choose your parish.' }}
      />
      <SelectField
        control={control}
        name="defaultBranchId"
        label="Pickup branch"
        placeholder="Where you collect"
        hint={branch ? `${branch.parish} · ${branch.hours}` : 'You can change this at any time.'}
        options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        rules={{ required: 'Choose a pickup branch.' }}
      />
    </>
  );
}
