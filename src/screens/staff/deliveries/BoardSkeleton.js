import { Card } from '../../../components/base/Card';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonBlock } from '../../../components/feedback/SkeletonBlock';
import { Row } from '../../../components/layout/Row';

const CARD_COUNT = 3;

export function BoardSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="40%" height={16} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row justify="space-between">
            <SkeletonBlock width="42%" height={16} />
            <SkeletonBlock width="28%" height={24} />
          </Row>
          <SkeletonBlock width="66%" />
          <SkeletonBlock width="50%" />
          <SkeletonBlock height={44} />
        </Card>
      ))}
    </Skeleton>
  );
}
