import { NoticeCard } from '../../../components/account/NoticeCard';
import { PendingDeletionBanner } from '../../../components/account/PendingDeletionBanner';
import { Banner } from '../../../components/base/Banner';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { useSession } from '../../../context/SessionContext';
import { RequestDeletionButton } from './RequestDeletionButton';

const DELETION_EFFECTS = [
  {
    title: 'You’re signed out everywhere',
    message: 'Changed your mind? Sign in before we finish, and cancel the request.',
    icon: 'log-out-outline',
    tone: 'info',
  },
  {
    title: 'We erase your data within 30 days',
    message:
      'Your details, addresses, invoices, photos, messages and tracking numbers are gone for good.',
    icon: 'trash-outline',
    tone: 'danger',
  },
  {
    title: 'Your shipping addresses close',
    message: 'Your account number is retired, so remove it from the stores you use.',
    icon: 'location-outline',
    tone: 'violet',
  },
  {
    title: 'Only anonymous records remain',
    message: 'We keep the retired number and shipment facts such as weights and dates.',
    icon: 'archive-outline',
    tone: 'neutral',
  },
];

export function DataDeletionScreen() {
  const isRequested = useSession().user.deletionDueDate !== null;
  return (
    <Screen
      header={<Header back title="Data deletion" />}
      footer={!isRequested && <RequestDeletionButton />}
    >
      {isRequested ? (
        <PendingDeletionBanner />
      ) : (
        <Banner
          tone="warning"
          icon="cube"
          title="Expecting a package?"
          message="We can delete your account only after it’s delivered or collected."
        />
      )}
      <Section title="What happens">
        {DELETION_EFFECTS.map((effect) => (
          <NoticeCard key={effect.title} {...effect} />
        ))}
      </Section>
    </Screen>
  );
}
