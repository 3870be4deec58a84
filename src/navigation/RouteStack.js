import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

/**
 * A stack that opens on the first of `routes`.
 * @param {{ routes: { name: string, component: React.ComponentType, options?: object }[] }} props
 */
export function RouteStack({ routes }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {routes.map((route) => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
