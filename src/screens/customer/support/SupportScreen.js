import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';

export function SupportScreen() {
  return <Screen header={<Header title="Support" />} />;
}
