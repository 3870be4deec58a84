import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../styles/theme';
import { CustomerNavigator } from './CustomerNavigator';
import { authRoutes } from './routes/authRoutes';
import { pricingRoutes } from './routes/pricingRoutes';
import { RouteStack } from './RouteStack';
import { StaffNavigator } from './StaffNavigator';

const signedOutRoutes = [...authRoutes, ...pricingRoutes];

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
