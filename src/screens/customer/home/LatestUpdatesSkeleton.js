import { Card } from '../../../components/base/Card';
import { RowSkeleton } from '../../../components/feedback/RowSkeleton';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonBlock } from '../../../components/feedback/SkeletonBlock';

export function LatestUpdatesSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="32%" height={24} />
      <Card>
        <RowSkeleton />
        <RowSkeleton />
        <RowSkeleton />
      </Card>
    </Skeleton>
  );
}
