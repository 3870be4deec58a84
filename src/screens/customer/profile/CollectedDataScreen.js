import { NoticeCard } from '../../../components/account/NoticeCard';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';

const DATA_CATEGORIES = [
  {
    title: 'Name and contact details',
    message:
      'Your name, e-mail, phone, parish and company let us match packages to you, sign you in and reach you.',
    icon: 'person-outline',
    tone: 'success',
  },
  {
    title: 'TRN',
    message: 'Optional. Jamaica Customs needs it to clear goods that carry duty.',
    icon: 'id-card-outline',
    tone: 'warning',
  },
  {
    title: 'Packages and invoices',
    message:
      'Tracking numbers, contents, values, documents and photos let us ship your goods and declare them to customs.',
    icon: 'document-text-outline',
    tone: 'violet',
  },
  {
    title: 'Addresses and location',
    message:
      'Drivers use them to find your door, and note who received the package. We read your location only when you pin an address.',
    icon: 'location-outline',
    tone: 'info',
  },
  {
    title: 'Support messages',
    message: 'We keep your messages and their files so that anyone on our team can help.',
    icon: 'chatbubbles-outline',
    tone: 'violet',
  },
  {
    title: 'Notifications',
    message: 'If you allow them, we keep a random code for this phone while you’re signed in.',
    icon: 'notifications-outline',
    tone: 'success',
  },
];

export function CollectedDataScreen({ navigation }) {
  return (
    <Screen header={<Header back title="Your data" />}>
      <ScreenIntro icon="shield-checkmark-outline" title="What we collect and why">
        Only what it takes to bring your packages home.
      </ScreenIntro>
      {DATA_CATEGORIES.map((category) => (
        <NoticeCard key={category.title} {...category} />
      ))}
      <ListCard>
        <ListRow
          title="Data deletion"
          subtitle="You can ask us to erase all of this"
          icon="trash-outline"
          tone="danger"
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </ListCard>
    </Screen>
  );
}
