import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AppProviders } from './context/AppProviders';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { subscribeToDeviceState } from './services/queryClient';
import { fontAssets } from './styles/fonts';

SplashScreen.preventAutoHideAsync();

/** @param {{ platform: import('./platform/types').Platform }} props */
export function App({ platform }) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });

  useEffect(() => subscribeToDeviceState(), []);

  return (
    <AppProviders platform={platform}>
      <StatusBar style="light" />
      <ErrorBoundary>
        {(areFontsLoaded || fontError) && <RootNavigator onReady={SplashScreen.hide} />}
      </ErrorBoundary>
    </AppProviders>
  );
}
