import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatOwner } from '../../../components/customers/formatOwner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonBlock } from '../../../components/feedback/SkeletonBlock';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { usePackage } from '../../../hooks/packages';
import { useToday } from '../../../hooks/today';
import { formatCount, formatNumber, joinDetails } from '../../../utils/format';
import { InvoiceReview } from './InvoiceReview';
import { useReviewQueue } from './useReviewQueue';

/** Params: `packageId` reviews that package's invoice; without it the screen works through the queue. */
export function InvoiceReviewScreen({ route }) {
  const packageId = route.params?.packageId;
  return packageId ? <PackageReview packageId={packageId} /> : <QueueReview />;
}

function QueueReview() {
  const navigation = useNavigation();
  const { data: today } = useToday();
  const queue = useReviewQueue();
  const { parcel, skippedCount } = queue;
  const waitingCount = today?.invoiceReviewCount;

  if (parcel) {
    return (
      <InvoiceReview
        key={parcel.invoice.id}
        parcel={parcel}
        subtitle={joinDetails(
          waitingCount > 0 && `${formatNumber(waitingCount)} waiting`,
          'Oldest first',
        )}
        onReplace={queue.showPackage}
        onFinished={queue.finishInvoice}
        onSkip={queue.skipInvoice}
      />
    );
  }

  function renderBody() {
    if (queue.error) return <ErrorState error={queue.error} onRetry={queue.refetch} />;
    if (queue.isLoading) return <ReviewSkeleton />;
    if (skippedCount > 0) {
      return (
        <EmptyState
          illustration="document"
          title={`You skipped ${formatCount(skippedCount, 'invoice')}`}
          message="Nothing else is waiting for review."
          actionLabel="Review skipped invoices"
          onAction={queue.restoreSkippedInvoices}
        />
      );
    }
    return (
      <EmptyState
        illustration="done"
        title="No invoices to review"
        message="New uploads appear here as they arrive."
        actionLabel="Done"
        onAction={() => navigation.goBack()}
      />
    );
  }

  return <Screen header={<Header back title="Invoice review" />}>{renderBody()}</Screen>;
}

function PackageReview({ packageId }) {
  const navigation = useNavigation();
  const packageQuery = usePackage(packageId);
  const [parcel, setParcel] = useState(null);
  const closeScreen = () => navigation.goBack();

  if (!parcel && packageQuery.data?.invoiceStatus === 'submitted') setParcel(packageQuery.data);
  if (parcel) {
    return (
      <InvoiceReview
        key={parcel.invoice.id}
        parcel={parcel}
        subtitle={formatOwner(parcel)}
        onReplace={setParcel}
        onFinished={closeScreen}
      />
    );
  }

  return (
    <Screen header={<Header back title="Invoice review" />}>
      <QueryView query={packageQuery} skeleton={<ReviewSkeleton />}>
        {() => (
          <EmptyState
            illustration="done"
            title="Nothing to review"
            message="This package has no invoice waiting for a decision."
            actionLabel="Done"
            onAction={closeScreen}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ReviewSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={340} />
      <SkeletonBlock height={88} />
      <SkeletonBlock height={52} />
    </Skeleton>
  );
}
