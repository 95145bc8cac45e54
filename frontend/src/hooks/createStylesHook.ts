/** Builds a component's `useStyles` hook, whose style sheet is created once per theme. */

import { StyleSheet } from 'react-native';

import { useTheme } from '../context/WorkspaceThemeContext';
import type { Theme } from '../styles/theme';

export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
