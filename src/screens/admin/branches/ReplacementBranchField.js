import { NoticeCard } from '../../../components/account/NoticeCard';
import { SelectField } from '../../../components/form/SelectField';
import { useAllBranches } from '../../../hooks/branches';

/**
 * The `replacementBranchId` field. The server requires it only for a branch that is in use.
 * @param {{ control: import('react-hook-form').Control, branchId: string }} props
 */
export function ReplacementBranchField({ control, branchId }) {
  const { data: branches = [] } = useAllBranches();
  const options = branches
    .filter(({ id, active }) => active && id !== branchId)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <NoticeCard
      icon="swap-horizontal"
      tone="warning"
      title="Which branch takes over?"
      message="Any customers and waiting packages move there when you save."
    >
      <SelectField
        control={control}
        name="replacementBranchId"
        label="Replacement branch"
        hint={options.length === 0 ? 'There is no other active branch. Add one first.' : undefined}
        options={options}
      />
    </NoticeCard>
  );
}
