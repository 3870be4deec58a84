import { Card } from '../../../../components/base/Card';
import { Skeleton } from '../../../../components/feedback/Skeleton';
import { SkeletonBlock } from '../../../../components/feedback/SkeletonBlock';
import { Row } from '../../../../components/layout/Row';
import { Stack } from '../../../../components/layout/Stack';

const STAT_COUNT = 3;
const EVENT_COUNT = 4;

export function PackageDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={68} />
      <Card>
        <Row>
          {Array.from({ length: STAT_COUNT }, (_, index) => (
            <Stack key={index} grow gap="sm">
              <SkeletonBlock width="60%" />
              <SkeletonBlock width="80%" height={16} />
            </Stack>
          ))}
        </Row>
        <SkeletonBlock width="40%" height={24} />
      </Card>
      <SkeletonBlock width="24%" height={20} />
      <Card>
        {Array.from({ length: EVENT_COUNT }, (_, index) => (
          <Row key={index} align="flex-start">
            <SkeletonBlock width={14} height={14} />
            <Stack grow gap="sm">
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="30%" />
            </Stack>
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}
