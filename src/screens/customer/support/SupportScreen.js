import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/layout/Header';
import { ThreadView } from '../../../components/support/ThreadView';
import { useSession } from '../../../context/SessionContext';

export function SupportScreen({ navigation, route }) {
  const { user } = useSession();
  return (
    <ThreadView
      threadId={user.id}
      packageId={route.params?.packageId}
      header={<Header title="Support" subtitle="Our team in Jamaica and Florida" />}
      empty={
        <EmptyState
          illustration="chat"
          title="How can we help?"
          message="Ask about a package, customs or a delivery. Write below, and add a photo or a PDF if it helps."
        />
      }
      onClearPackage={() => navigation.setParams({ packageId: undefined })}
    />
  );
}
