import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { savePushToken } from '../services/notifications';
import { useIsOnline } from './useIsOnline';

/**
 * Like every query, it refetches in the foreground, and so follows the system settings.
 * @returns {import('../platform/types').PermissionStatus | undefined}
 */
export function usePushPermissionStatus() {
  const { pushService } = usePlatform();
  return useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => pushService.getPermissionStatus(),
    meta: { resources: ['pushPermission'] },
  }).data;
}

/** Shows the system's permission prompt. */
export function useRequestPushPermission() {
  const { pushService } = usePlatform();
  return useMutation({
    mutationFn: () => pushService.register(),
    meta: { changedResources: ['pushPermission'] },
  });
}

/** Attaches the device token to the session once permission is granted. It never prompts. */
export function usePushRegistration() {
  const { pushService } = usePlatform();
  const isGranted = usePushPermissionStatus() === 'granted';
  const isOnline = useIsOnline();
  const { mutate: registerDevice } = useMutation({
    mutationFn: async () => {
      const token = await pushService.register();
      if (token) await savePushToken(token);
    },
  });

  useEffect(() => {
    if (isGranted && isOnline) registerDevice();
  }, [isGranted, isOnline, registerDevice]);
}
