import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/domain/palette';

const ThemeContext = createContext<Palette>(PALETTES.light);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return <ThemeContext value={palette}>{children}</ThemeContext>;
}

export const useColors = () => use(ThemeContext);

/** Makes a hook that gives these styles, built once for each theme. */
export function themedStyles<const T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Palette) => T,
) {
  const built = new Map<Palette, T>();
  function stylesFor(colors: Palette) {
    const styles = built.get(colors) ?? StyleSheet.create(build(colors));
    built.set(colors, styles);
    return styles;
  }
  return function useStyles() {
    return stylesFor(useColors());
  };
}
