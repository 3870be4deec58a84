import { ListCard } from '../../../components/base/ListCard';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonBlock } from '../../../components/feedback/SkeletonBlock';
import { Row } from '../../../components/layout/Row';
import { SERVICES } from '../../../constants/services';
import { spacing } from '../../../styles/theme';

const ROW_COUNT = 9;

export function RateTableSkeleton() {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Row key={index} justify="space-between" style={{ paddingVertical: spacing.lg }}>
            <SkeletonBlock width="28%" height={index === 0 ? 0 : 12} />
            {Object.keys(SERVICES).map((mode) => (
              <SkeletonBlock key={mode} width={44} height={index === 0 ? 44 : 12} />
            ))}
          </Row>
        ))}
      </ListCard>
    </Skeleton>
  );
}
