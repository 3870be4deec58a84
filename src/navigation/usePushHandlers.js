import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useMarkNotificationsRead } from '../hooks/notifications';
import { invalidateResources } from '../services/queryClient';
import { openNotification } from './openNotification';

const RESOURCES_BY_KIND = {
  status: ['notification', 'package', 'deliveryRequest'],
  support: ['notification', 'supportThread'],
};

/** Refreshes the subject of a received push, and opens the subject of a tapped one. */
export function usePushHandlers() {
  const { pushService } = usePlatform();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkNotificationsRead();

  useEffect(
    () =>
      pushService.onReceive((push) =>
        invalidateResources(queryClient, RESOURCES_BY_KIND[push.kind]),
      ),
    [pushService, queryClient],
  );

  useEffect(
    () =>
      pushService.onOpen((push) => {
        markRead({ ids: [push.id] });
        openNotification(navigation, push);
      }),
    [markRead, navigation, pushService],
  );
}
