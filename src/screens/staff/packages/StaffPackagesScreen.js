import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';

export function StaffPackagesScreen() {
  return <Screen header={<Header title="Packages" />} />;
}
