import { StyleSheet } from "react-native";

import type { ColorRole } from "./palette";
import { stylesFor, themed } from "./themed";

/** A text style for each colour role. */
export const useTextColors = themed((palette) =>
  StyleSheet.create(
    stylesFor(Object.keys(palette) as ColorRole[], (role) => ({ color: palette[role] }))
  )
);
