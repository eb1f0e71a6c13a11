import {
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import {useTheme} from './ThemeProvider';
import {darkTheme, lightTheme, type Colors} from './tokens';

/** Builds a style sheet once per appearance, and returns a hook that selects the current one. */
export function createStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme.colors));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme.colors));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
