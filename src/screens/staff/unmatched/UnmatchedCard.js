import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { Divider } from '../../../components/base/Divider';
import { IconText } from '../../../components/base/IconText';
import { CustomerRow } from '../../../components/customers/CustomerRow';
import { GroupLabel } from '../../../components/layout/GroupLabel';
import { Row } from '../../../components/layout/Row';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { LabelSummary } from './LabelSummary';
import { useAssignOwner } from './useAssignOwner';

/** @param {{ parcel: import('../../../services/schema').Package }} props */
export function UnmatchedCard({ parcel }) {
  const navigation = useNavigation();
  const params = { packageId: parcel.id };

  return (
    <Card role="group" aria-label={parcel.trackingNumber}>
      <LabelSummary parcel={parcel} />
      {/* The list recycles cards, and the key keeps a pending assignment with its own package. */}
      {parcel.suggestedOwners?.length > 0 && <SuggestedOwners key={parcel.id} parcel={parcel} />}
      <Row wrap gap="sm">
        <Button
          compact
          variant="neutral"
          title="Details"
          onPress={() => navigation.navigate('StaffPackageDetail', params)}
        />
        <Button
          compact
          variant="soft"
          icon="search-outline"
          title="Find customer"
          style={styles.fill}
          onPress={() => navigation.navigate('AssignOwner', params)}
        />
      </Row>
    </Card>
  );
}

function SuggestedOwners({ parcel }) {
  const isOnline = useIsOnline();
  const { assignOwner, pendingCustomerId } = useAssignOwner(parcel.id);

  return (
    <>
      <Divider />
      <View>
        <GroupLabel title="Pre-alerted by" icon="link-outline" />
        {parcel.suggestedOwners.map((customer) => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            action={
              <Button
                compact
                title="Assign"
                aria-label={`Assign to ${customer.fullName}`}
                loading={pendingCustomerId === customer.id}
                disabled={!isOnline || pendingCustomerId !== null}
                onPress={() => assignOwner(customer)}
              />
            }
          />
        ))}
        {!isOnline && <IconText icon="cloud-offline-outline">Connect to assign it.</IconText>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
