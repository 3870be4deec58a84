import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Row } from '../../../components/layout/Row';

function listActions(code, packageIds) {
  const openBatch = (status) => StackActions.push('BatchUpdate', { packageIds, status });

  switch (code) {
    case 'invoice_not_approved':
      return [
        { title: 'Review invoices', action: StackActions.push('InvoiceReview') },
        { title: 'Put on hold', action: openBatch('on_hold') },
      ];
    case 'side_state':
      return [{ title: 'Release or update separately', action: openBatch() }];
    case 'status_backwards':
    case 'not_ready':
      return [{ title: 'Choose another status', action: openBatch() }];
    case 'on_dispatched_delivery':
      return [
        {
          title: 'Open the delivery board',
          action: StackActions.popTo('Tabs', { screen: 'Deliveries' }),
        },
      ];
    default:
      return [];
  }
}

/**
 * What staff can do, all at once, about packages that were refused for one reason.
 * @param {{ failures: import('./RefusalGroups').Failures }} props
 */
export function RefusalActions({ failures }) {
  const navigation = useNavigation();
  const packageIds = failures.map(({ packageId }) => packageId);
  const actions = listActions(failures[0].code, packageIds);
  if (actions.length === 0) return null;

  return (
    <Row wrap gap="sm">
      {actions.map(({ title, action }) => (
        <Button
          key={title}
          compact
          variant="soft"
          title={title}
          style={styles.action}
          onPress={() => navigation.dispatch(action)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
