import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { findRouteOption } from '../../../components/warehouse/measurementValues';

const STORAGE_KEY = 'receive.route';

/**
 * Keeps the form's `route` across restarts of the app.
 * @param {import('react-hook-form').UseFormReturn} form
 */
export function useRememberedRoute({ setValue, subscribe }) {
  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then((route) => {
      if (findRouteOption(route)) setValue('route', route);
    });
    return subscribe({
      name: 'route',
      formState: { values: true },
      callback: ({ values }) => AsyncStorage.setItem(STORAGE_KEY, values.route),
    });
  }, [setValue, subscribe]);
}
