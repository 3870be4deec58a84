import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();
const CLOSING_ACTION_TYPES = ['GO_BACK', 'REPLACE', 'POP_TO'];

// By default these actions close the top screen, whichever screen dispatched them. A save that
// finishes after the user has left its form would then close another screen, or replace the tabs.
function closeSourceScreenOnly(router) {
  return {
    getStateForAction(state, action, options) {
      if (!action.source || !CLOSING_ACTION_TYPES.includes(action.type)) {
        return router.getStateForAction(state, action, options);
      }
      if (!state.routes.some(({ key }) => key === action.source)) return state;
      return router.getStateForAction(state, { ...action, target: state.key }, options);
    },
  };
}

/**
 * A stack that opens on the first of `routes`. `goBack`, `replace` and `popTo` do nothing unless
 * the caller is itself open in this stack, so a tab's screen uses `navigate`.
 * @param {{ routes: { name: string, component: React.ComponentType }[] }} props
 */
export function RouteStack({ routes }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_router={closeSourceScreenOnly}>
      {routes.map((route) => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
