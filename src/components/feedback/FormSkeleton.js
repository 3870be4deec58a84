import { sizes } from '../../styles/theme';
import { Stack } from '../layout/Stack';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

/** @param {{ count?: number }} props The number of placeholder fields. */
export function FormSkeleton({ count = 4 }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Stack key={index} gap="sm">
          <SkeletonBlock width="30%" height={14} />
          <SkeletonBlock height={sizes.control} />
        </Stack>
      ))}
    </Skeleton>
  );
}
