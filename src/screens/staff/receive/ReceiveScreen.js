import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';

export function ReceiveScreen() {
  return <Screen header={<Header title="Receive" />} />;
}
