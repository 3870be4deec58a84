import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';

export function HomeScreen() {
  return <Screen header={<Header title="Home" />} />;
}
