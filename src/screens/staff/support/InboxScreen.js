import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';

export function InboxScreen() {
  return <Screen header={<Header title="Inbox" />} />;
}
