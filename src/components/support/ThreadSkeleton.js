import { Skeleton } from '../feedback/Skeleton';
import { SkeletonBlock } from '../feedback/SkeletonBlock';
import { Row } from '../layout/Row';

const BUBBLES = [
  { justify: 'flex-end', width: '66%', height: 64 },
  { justify: 'flex-start', width: '78%', height: 88 },
  { justify: 'flex-end', width: '44%', height: 44 },
  { justify: 'flex-start', width: '60%', height: 64 },
];

export function ThreadSkeleton() {
  return (
    <Skeleton>
      {BUBBLES.map(({ justify, width, height }) => (
        <Row key={width} justify={justify}>
          <SkeletonBlock width={width} height={height} />
        </Row>
      ))}
    </Skeleton>
  );
}
