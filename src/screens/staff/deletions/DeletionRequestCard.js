import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/base/Avatar';
import { Banner } from '../../../components/base/Banner';
import { Card } from '../../../components/base/Card';
import { Divider } from '../../../components/base/Divider';
import { ListRow } from '../../../components/base/ListRow';
import { Pill } from '../../../components/base/Pill';
import { Stat } from '../../../components/base/Stat';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { spacing } from '../../../styles/theme';
import { formatCount, joinDetails } from '../../../utils/format';
import { formatDate } from '../../../utils/formatDate';
import { CompleteDeletionButton } from './CompleteDeletionButton';

/** @param {{ request: import('../../../services/schema').DeletionRequest }} props */
export function DeletionRequestCard({ request }) {
  const navigation = useNavigation();
  const { userId, fullName, isOverdue, blockingPackageCount } = request;
  const openCustomer = () => navigation.navigate('CustomerDetail', { customerId: userId });

  return (
    <Card
      role="group"
      aria-label={joinDetails(fullName, request.accountNumber)}
      style={styles.card}
    >
      <Stack gap="none">
        <ListRow
          leading={<Avatar name={fullName} tone={isOverdue ? 'danger' : 'info'} />}
          title={fullName}
          subtitle={request.email}
          onPress={openCustomer}
        />
        <Divider />
      </Stack>
      <Row wrap>
        <Stat label="Account" value={request.accountNumber} />
        <Stat label="Requested" value={formatDate(request.requestedAt)} />
        <Stat label="Due" value={formatDate(request.dueDate)} />
        {isOverdue && <Pill tone="danger" icon="alarm-outline" label="Overdue" />}
      </Row>
      {blockingPackageCount > 0 ? (
        <Banner
          tone="warning"
          title={`Blocked by ${formatCount(blockingPackageCount, 'package')}`}
          message="Every package must be delivered or closed first."
          onPress={openCustomer}
        />
      ) : (
        <CompleteDeletionButton request={request} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });
