import { Card } from '../base/Card';
import { Row } from '../layout/Row';
import { RowSkeleton } from './RowSkeleton';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

/**
 * Placeholder cards with a tile and two lines. `detailed` gives them the shape of a PackageCard.
 * @param {{ count?: number, detailed?: boolean }} props
 */
export function CardListSkeleton({ count = 4, detailed = false }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <RowSkeleton />
          {detailed && (
            <>
              <SkeletonBlock height={4} />
              <Row justify="space-between">
                <SkeletonBlock width="38%" height={22} />
                <SkeletonBlock width="28%" />
              </Row>
            </>
          )}
        </Card>
      ))}
    </Skeleton>
  );
}
