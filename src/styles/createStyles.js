import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, useTheme } from './theme';

/**
 * Builds a style sheet once per theme and returns the hook that selects the current one.
 * @template Styles
 * @param {(theme: typeof lightTheme) => Styles} buildStyles
 * @returns {() => Styles}
 */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
