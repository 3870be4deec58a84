import { Button } from '../../../components/base/Button';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useSession } from '../../../context/SessionContext';

export function TodayScreen() {
  const { signOut } = useSession();
  return (
    <Screen header={<Header title="Today" />}>
      <Button title="Sign out" variant="danger" onPress={signOut} />
    </Screen>
  );
}
