import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import { AppProviders } from '../context/AppProviders';
import { RouteStack } from '../navigation/RouteStack';
import { buildUser } from './builders/user';
import { createFakePlatform } from './fakePlatform';
import { storeSession } from './storeSession';

const PreviousScreen = () => null;

/**
 * Renders `component` in the app's providers, as the second screen of a stack.
 * @param {React.ComponentType} component
 * @param {{ user?: object | null, params?: object, platform?: object }} [options]
 *   `user` is a customer by default; null renders signed out.
 * @returns {Promise<{ platform: object, onNavigate: jest.Mock, isScreenOpen: () => boolean }>}
 *   `onNavigate` receives the name and the params of each route that the screen opens.
 */
export async function renderScreen(component, options = {}) {
  const { user = buildUser(), params, platform = createFakePlatform() } = options;
  if (user) await storeSession(platform, user);
  const navigationRef = createNavigationContainerRef();
  const onNavigate = jest.fn();
  const routes = [
    { name: 'Previous', component: PreviousScreen },
    { name: 'Subject', component },
  ];

  await renderAsync(
    <AppProviders platform={platform}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
        onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
      >
        <RouteStack routes={routes} />
      </NavigationContainer>
    </AppProviders>,
  );

  const isScreenOpen = () => navigationRef.getCurrentRoute().name === 'Subject';
  return { platform, onNavigate, isScreenOpen };
}
