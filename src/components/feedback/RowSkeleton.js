import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { SkeletonBlock } from './SkeletonBlock';

/** The shape of a ListRow, for use inside a Skeleton. */
export function RowSkeleton() {
  return (
    <Row>
      <SkeletonBlock width={44} height={44} />
      <Stack grow gap="sm">
        <SkeletonBlock width="50%" height={14} />
        <SkeletonBlock width="78%" />
      </Stack>
    </Row>
  );
}
