import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { TabBarItem } from './TabBarItem';

/**
 * The `tabBar` of a bottom tab navigator. It reads the options `title`, `tabBarBadge` and
 * `tabBarIconName`, an Ionicons name without `-outline`.
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props
 */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function handlePress(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIconName, tabBarBadge } = descriptors[route.key].options;
        return (
          <TabBarItem
            key={route.key}
            title={title}
            icon={tabBarIconName}
            count={tabBarBadge}
            selected={index === state.index}
            onPress={() => handlePress(route)}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
