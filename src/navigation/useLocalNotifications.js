import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useLatestNotifications } from '../hooks/notifications';

function isSupportThreadVisible(navigation) {
  const { routes, index } = navigation.getState();
  return focusManager.isFocused() && getFocusedRouteNameFromRoute(routes[index]) === 'Support';
}

function shouldShowNotification({ kind, silent, readAt }, navigation) {
  if (silent || readAt) return false;
  return kind !== 'support' || !isSupportThreadVisible(navigation);
}

const toPush = ({ id, kind, title, body, packageId }) => ({ id, kind, title, body, packageId });

/** Shows each notification that arrives after launch as a system notification, once. */
export function useLocalNotifications() {
  const { pushService } = usePlatform();
  const navigation = useNavigation();
  const notifications = useLatestNotifications().data?.items;
  const knownIdsRef = useRef(null);

  useEffect(() => {
    if (!notifications) return;
    knownIdsRef.current ??= new Set(notifications.map(({ id }) => id));
    const knownIds = knownIdsRef.current;
    const newNotifications = notifications.filter(({ id }) => !knownIds.has(id)).reverse();
    for (const notification of newNotifications) {
      knownIds.add(notification.id);
      if (shouldShowNotification(notification, navigation)) {
        pushService.showNotification(toPush(notification));
      }
    }
  }, [navigation, notifications, pushService]);
}
