import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { useCustomer } from '../../../hooks/customers';
import { joinDetails } from '../../../utils/format';
import { CustomerPackages } from './CustomerPackages';

export function CustomerDetailScreen({ navigation, route }) {
  const { customerId } = route.params;
  const customerQuery = useCustomer(customerId);
  const customer = customerQuery.data;

  if (!customer) {
    return (
      <Screen header={<Header back title="Customer" />}>
        <QueryView query={customerQuery} />
      </Screen>
    );
  }

  return (
    <Screen
      scroll={false}
      updatedAt={customerQuery.dataUpdatedAt}
      header={
        <Header
          back
          title={customer.fullName}
          subtitle={joinDetails(customer.accountNumber, customer.companyName)}
        />
      }
      footer={
        <Row wrap gap="sm">
          <Button
            variant="soft"
            title="Message"
            style={styles.action}
            onPress={() => navigation.navigate('SupportThread', { customerId })}
          />
          <Button
            title="Branch pickup"
            style={styles.action}
            onPress={() => navigation.navigate('BranchPickup', { customerId })}
          />
        </Row>
      }
    >
      <CustomerPackages customer={customer} />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
