import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useDeletionRequests } from '../../../hooks/deletionRequests';
import { DeletionRequestCard } from './DeletionRequestCard';

const getUserId = (request) => request.userId;
// The key stops a recycled cell from showing the pending deletion of another customer.
const renderRequest = ({ item }) => <DeletionRequestCard key={item.userId} request={item} />;

export function DeletionRequestsScreen({ navigation }) {
  const query = useDeletionRequests();
  return (
    <Screen
      header={<Header back title="Deletion requests" subtitle="Due within 30 days" />}
      scroll={false}
      updatedAt={query.dataUpdatedAt}
    >
      <PagedList
        query={query}
        keyExtractor={getUserId}
        renderItem={renderRequest}
        skeleton={<CardListSkeleton detailed count={3} />}
        empty={
          <EmptyState
            illustration="done"
            title="No deletion requests"
            message="When a customer asks us to delete their data, the request appears here with its due date."
            actionLabel="Done"
            onAction={() => navigation.goBack()}
          />
        }
      />
    </Screen>
  );
}
