import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { Header } from '../../../components/layout/Header';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { useBreakpoints } from '../../../styles/useBreakpoints';
import { AccountNumberButton } from './AccountNumberButton';
import { StatusGroupCounts } from './StatusGroupCounts';

const MAX_FULL_NAME_LENGTH = 14;

function getGreeting() {
  const hour = dayjs().hour();
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

function shortenName(fullName, isNarrow) {
  return isNarrow || fullName.length > MAX_FULL_NAME_LENGTH ? fullName.split(/\s+/)[0] : fullName;
}

/** `home` is undefined until it has loaded. */
export function HomeHeader({ user, home }) {
  const navigation = useNavigation();
  const { isNarrow } = useBreakpoints();
  const unreadCount = home?.unreadNotificationCount ?? 0;
  return (
    <Header
      eyebrow={getGreeting()}
      title={shortenName(user.fullName, isNarrow)}
      actions={
        <>
          <AccountNumberButton accountNumber={user.accountNumber} />
          <HeaderButton
            icon="notifications-outline"
            label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
            dot={unreadCount > 0}
            onPress={() => navigation.navigate('Notifications')}
          />
        </>
      }
    >
      <StatusGroupCounts counts={home?.counts} />
    </Header>
  );
}
