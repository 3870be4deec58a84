import { StyleSheet } from 'react-native';
import { Card } from '../../../components/base/Card';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonBlock } from '../../../components/feedback/SkeletonBlock';
import { Row } from '../../../components/layout/Row';
import { spacing } from '../../../styles/theme';

function TileSkeleton() {
  return (
    <Card style={styles.tile}>
      <SkeletonBlock width={44} height={44} />
      <SkeletonBlock width="80%" height={14} />
      <SkeletonBlock width="55%" height={10} />
    </Card>
  );
}

export function WorkQueuesSkeleton() {
  return (
    <Skeleton>
      <Row>
        <TileSkeleton />
        <TileSkeleton />
      </Row>
      <Row>
        <TileSkeleton />
        <TileSkeleton />
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: 10, padding: spacing.md } });
