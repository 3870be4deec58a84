import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';

export function PackagesScreen() {
  return <Screen header={<Header title="Packages" />} />;
}
