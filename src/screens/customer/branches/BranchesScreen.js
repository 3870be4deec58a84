import { Text } from '../../../components/base/Text';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Stack } from '../../../components/layout/Stack';
import { useSession } from '../../../context/SessionContext';
import { useBranches } from '../../../hooks/branches';
import { useUpdateProfile } from '../../../hooks/profile';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';
import { BranchCard } from './BranchCard';

export function BranchesScreen() {
  const query = useBranches();
  return (
    <Screen
      header={<Header back title="Branches" />}
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryView query={query} skeleton={<CardListSkeleton detailed />}>
        {(branches) =>
          branches.length > 0 ? (
            <BranchList branches={branches} onSaveError={query.refetch} />
          ) : (
            <EmptyState
              illustration="pin"
              title="No branches yet"
              message="Our pickup branches will appear here."
              actionLabel="Check again"
              onAction={() => query.refetch()}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function BranchList({ branches, onSaveError }) {
  const { user } = useSession();
  const isOnline = useIsOnline();
  const update = useUpdateProfile();

  async function setDefaultBranch({ id, name }) {
    if (id === user.defaultBranchId) return;
    try {
      await update.mutateAsync({ defaultBranchId: id });
      showSuccessToast(`${name} is your pickup branch`);
    } catch (error) {
      showErrorToast(error.fields?.defaultBranchId ?? getErrorMessage(error));
      // The branch may have closed since the list was fetched.
      onSaveError();
    }
  }

  return (
    <>
      <Text color="textMuted">
        {isOnline
          ? 'Tap the branch where you’d like to collect. Packages that are already ready stay where they are.'
          : 'Connect to change your pickup branch.'}
      </Text>
      <Stack role="radiogroup" aria-label="Default pickup branch">
        {branches.map((branch) => (
          <BranchCard
            key={branch.id}
            branch={branch}
            selected={branch.id === user.defaultBranchId}
            loading={update.isPending && update.variables.defaultBranchId === branch.id}
            disabled={!isOnline || update.isPending}
            onPress={() => setDefaultBranch(branch)}
          />
        ))}
      </Stack>
    </>
  );
}
