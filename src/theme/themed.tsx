import { createContext, use, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { DARK, LIGHT, type Palette } from "./palette";

const PaletteContext = createContext(LIGHT);

export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  const palette = useColorScheme() === "dark" ? DARK : LIGHT;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a hook for styles that depend on the palette. They are built once for each palette. */
export function themed<Styles>(build: (palette: Palette) => Styles): () => Styles {
  const built = new Map<Palette, Styles>();
  return function useThemed() {
    const palette = usePalette();
    const styles = built.get(palette) ?? build(palette);
    built.set(palette, styles);
    return styles;
  };
}

/** One style for each of `keys`, for `StyleSheet.create`. */
export function stylesFor<Key extends string, Style>(
  keys: readonly Key[],
  build: (key: Key) => Style
): Record<Key, Style> {
  return Object.fromEntries(keys.map((key) => [key, build(key)])) as Record<Key, Style>;
}
