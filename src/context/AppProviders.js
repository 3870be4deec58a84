import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from '../components/overlay/ConfirmProvider';
import { ToastHost } from '../components/overlay/ToastHost';
import { PlatformProvider } from './PlatformContext';
import { SessionProvider } from './SessionProvider';

export function AppProviders({ platform, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformProvider platform={platform}>
            <SessionProvider>
              <ConfirmProvider>{children}</ConfirmProvider>
            </SessionProvider>
          </PlatformProvider>
          {/* Outside the session, so that a toast outlasts a sign-in or a sign-out. */}
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
