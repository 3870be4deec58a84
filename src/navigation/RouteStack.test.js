import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { RouteStack } from './RouteStack';

const BlankScreen = () => null;
const FormScreen = () => null;
const ROUTES = [
  { name: 'Tabs', component: BlankScreen },
  { name: 'Detail', component: BlankScreen },
  { name: 'Form', component: FormScreen },
  { name: 'Result', component: BlankScreen },
];

async function renderStack(openNames) {
  const containerRef = createNavigationContainerRef();
  await renderAsync(
    <NavigationContainer
      ref={containerRef}
      initialState={{ routes: openNames.map((name) => ({ name })) }}
    >
      <RouteStack routes={ROUTES} />
    </NavigationContainer>,
  );

  return {
    formNavigation: screen.UNSAFE_getByType(FormScreen).props.navigation,
    getOpenNames: () => containerRef.getRootState().routes.map(({ name }) => name),
  };
}

test.each([
  ['goBack', []],
  ['replace', ['Result']],
  ['popTo', ['Result']],
])('ignores %s from a screen that the user has left', async (method, methodArguments) => {
  const { formNavigation, getOpenNames } = await renderStack(['Tabs', 'Detail', 'Form']);
  await act(async () => formNavigation.goBack());

  await act(async () => formNavigation[method](...methodArguments));

  expect(getOpenNames()).toEqual(['Tabs', 'Detail']);
});

test('closes the screen that goes back, and not one that is open above it', async () => {
  const { formNavigation, getOpenNames } = await renderStack(['Tabs', 'Form', 'Detail']);

  await act(async () => formNavigation.goBack());

  expect(getOpenNames()).toEqual(['Tabs', 'Detail']);
});
