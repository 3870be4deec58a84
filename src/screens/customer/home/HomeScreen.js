import { PendingDeletionBanner } from '../../../components/account/PendingDeletionBanner';
import { QueryView } from '../../../components/feedback/QueryView';
import { Screen } from '../../../components/layout/Screen';
import { PushPermissionHint } from '../../../components/notifications/PushPermissionHint';
import { useSession } from '../../../context/SessionContext';
import { useHome } from '../../../hooks/home';
import { HomeHeader } from './HomeHeader';
import { HomeShortcuts } from './HomeShortcuts';
import { HowItWorks } from './HowItWorks';
import { LatestUpdates } from './LatestUpdates';
import { LatestUpdatesSkeleton } from './LatestUpdatesSkeleton';
import { MissingInvoiceBanner } from './MissingInvoiceBanner';
import { NewAccountCard } from './NewAccountCard';

export function HomeScreen() {
  const { user, isNewAccount } = useSession();
  const query = useHome();
  const home = query.data;
  const packageCount = home?.counts.all;

  return (
    <Screen
      header={<HomeHeader user={user} home={home} />}
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <PendingDeletionBanner />
      {isNewAccount && !packageCount && <NewAccountCard accountNumber={user.accountNumber} />}
      {home?.invoiceNeededCount > 0 && <MissingInvoiceBanner home={home} />}
      {packageCount === 0 && <HowItWorks />}
      <PushPermissionHint />
      <HomeShortcuts bookableCount={home?.bookableCount} />
      <QueryView compactError query={query} skeleton={<LatestUpdatesSkeleton />}>
        {({ latestEvents }) => latestEvents.length > 0 && <LatestUpdates events={latestEvents} />}
      </QueryView>
    </Screen>
  );
}
