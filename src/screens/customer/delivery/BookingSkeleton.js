import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonBlock } from '../../../components/feedback/SkeletonBlock';
import { Row } from '../../../components/layout/Row';

const DATE_COUNT = 5;

export function BookingSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="24%" height={20} />
      <SkeletonBlock height={128} />
      <SkeletonBlock width="28%" height={20} />
      <SkeletonBlock height={84} />
      <SkeletonBlock width="16%" height={20} />
      <Row gap="none" justify="space-between">
        {Array.from({ length: DATE_COUNT }, (_, index) => (
          <SkeletonBlock key={index} width="18%" height={62} />
        ))}
      </Row>
      <SkeletonBlock height={52} />
    </Skeleton>
  );
}
