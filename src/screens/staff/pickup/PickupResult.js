import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/base/Banner';
import { Button } from '../../../components/base/Button';
import { ListRow } from '../../../components/base/ListRow';
import { ExpandableListCard } from '../../../components/delivery/ExpandableListCard';
import { SuccessSummary } from '../../../components/delivery/SuccessSummary';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { formatCount } from '../../../utils/format';

/** @typedef {import('../../../services/schema').BatchResult & { recipientName: string }} Result */

/** @param {{ header: React.ReactNode, result: Result }} props */
export function PickupResult({ header, result: { updatedIds, failures, recipientName } }) {
  const navigation = useNavigation();
  return (
    <Screen header={header} footer={<Button title="Done" onPress={() => navigation.goBack()} />}>
      {failures.length > 0 && (
        <>
          <Banner
            tone="danger"
            title={`Keep ${formatCount(failures.length, 'package')} at the branch`}
            message="These couldn’t be recorded as collected."
          />
          <ExpandableListCard
            items={failures}
            renderRow={({ packageId, trackingNumber, message }) => (
              <ListRow
                key={packageId}
                icon="alert-circle-outline"
                tone="danger"
                title={trackingNumber}
                subtitle={message}
              />
            )}
          />
        </>
      )}
      {updatedIds.length > 0 && (
        <View style={styles.summary}>
          <SuccessSummary
            title={`${formatCount(updatedIds.length, 'package')} handed over`}
            message={`Collected by ${recipientName.trim()}. We’ve let the customer know.`}
          />
        </View>
      )}
      {updatedIds.length === 0 && failures.length === 0 && (
        <EmptyState
          illustration="done"
          title="Already collected"
          message="These packages were recorded as collected a moment ago."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, justifyContent: 'center' } });
