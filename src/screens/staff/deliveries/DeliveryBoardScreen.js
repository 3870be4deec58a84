import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';

export function DeliveryBoardScreen() {
  return <Screen header={<Header title="Deliveries" />} />;
}
