import { Button } from '../../../components/base/Button';
import { IconText } from '../../../components/base/IconText';
import { IconTile } from '../../../components/base/IconTile';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Stack } from '../../../components/layout/Stack';
import { useAllBranches } from '../../../hooks/branches';
import { formatHours } from '../../../utils/format';
import { SummaryCard } from '../SummaryCard';

const ACTIVE_STATUS = { label: 'Active', tone: 'success' };
const INACTIVE_STATUS = { label: 'Inactive', tone: 'neutral' };

export function BranchListScreen({ navigation }) {
  const query = useAllBranches();

  function renderBranch(branch) {
    const status = branch.active ? ACTIVE_STATUS : INACTIVE_STATUS;
    return (
      <SummaryCard
        key={branch.id}
        leading={<IconTile icon="storefront-outline" tone={status.tone} />}
        title={branch.name}
        subtitle={branch.parish}
        status={status}
        onPress={() => navigation.navigate('BranchForm', { branch })}
      >
        <Stack gap="sm">
          <IconText icon="time-outline">{formatHours(branch.hours)}</IconText>
          <IconText icon="call-outline">{branch.contactLabel}</IconText>
        </Stack>
      </SummaryCard>
    );
  }

  return (
    <Screen
      header={<Header back title="Branches" subtitle="Where customers collect" />}
      footer={
        <Button icon="add" title="Add a branch" onPress={() => navigation.navigate('BranchForm')} />
      }
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CardListSkeleton detailed />}>
        {(branches) =>
          branches.length > 0 ? (
            branches.map(renderBranch)
          ) : (
            <EmptyState
              illustration="pin"
              title="No branches yet"
              message="Add your first one. Customers choose a branch when they register."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
