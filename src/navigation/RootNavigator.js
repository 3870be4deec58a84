import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../styles/theme';
import { CustomerNavigator } from './CustomerNavigator';
import { RouteStack } from './RouteStack';
import { signedOutRoutes } from './signedOutRoutes';
import { StaffNavigator } from './StaffNavigator';

export function RootNavigator({ onReady }) {
  const theme = useTheme();
  return (
    <NavigationContainer theme={buildNavigationTheme(theme)} onReady={onReady}>
      <RoleNavigator />
    </NavigationContainer>
  );
}

function RoleNavigator() {
  const { user } = useSession();
  if (!user) return <RouteStack routes={signedOutRoutes} />;
  if (user.role === 'customer') return <CustomerNavigator />;
  return <StaffNavigator isAdmin={user.role === 'admin'} />;
}

function buildNavigationTheme({ isDark, colors }) {
  const { primary, background, surface, text, border, accent } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: accent },
  };
}
