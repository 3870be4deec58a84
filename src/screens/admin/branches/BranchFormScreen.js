import { useForm, useWatch } from 'react-hook-form';
import { ListCard } from '../../../components/base/ListCard';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { useSaveBranch } from '../../../hooks/branches';
import { showSuccessToast } from '../../../utils/toast';
import { EditorScreen } from '../EditorScreen';
import { BranchFields } from './BranchFields';
import { ReplacementBranchField } from './ReplacementBranchField';

const NEW_BRANCH = { name: '', parish: '', hours: '', contactLabel: '', active: true };

function buildBranchInput({ replacementBranchId, ...branch }) {
  return !branch.active && replacementBranchId ? { ...branch, replacementBranchId } : branch;
}

/** Edits `route.params.branch`, or adds a branch when it is absent. */
export function BranchFormScreen({ route }) {
  const branch = route.params?.branch;
  const form = useForm({ defaultValues: { ...NEW_BRANCH, ...branch, replacementBranchId: '' } });
  const saveMutation = useSaveBranch();
  const isActive = useWatch({ control: form.control, name: 'active' });

  return (
    <EditorScreen
      title={branch ? 'Edit branch' : 'New branch'}
      subtitle={branch?.name}
      form={form}
      mutation={saveMutation}
      toVariables={buildBranchInput}
      saveLabel="Save branch"
      onSaved={({ name }) => showSuccessToast('Branch saved', name)}
    >
      <ListCard>
        <SwitchRow
          control={form.control}
          name="active"
          label="Active"
          hint={isActive ? 'Customers can choose this branch' : 'Hidden from customers'}
          icon="storefront-outline"
          tone={isActive ? 'success' : 'neutral'}
        />
      </ListCard>
      {branch?.active && !isActive && (
        <ReplacementBranchField control={form.control} branchId={branch.id} />
      )}
      <BranchFields form={form} />
    </EditorScreen>
  );
}
