import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';

export function MyAddressesScreen() {
  return <Screen header={<Header title="My Addresses" />} />;
}
