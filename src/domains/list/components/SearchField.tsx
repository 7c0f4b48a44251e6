import { useState, type ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useBarTextScale, useIsNarrow } from "@/components/layout/useBreakpoint";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { useNotebook } from "@/store/state";
import { setQuery } from "@/store/viewActions";
import { themed, usePalette } from "@/theme/themed";
import {
  flexRow,
  MAX_BAR_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  typography,
} from "@/theme/tokens";

import { usePreparedSearch } from "../hooks/usePreparedSearch";

export function SearchField(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const query = useNotebook((state) => state.filter.query);
  const [isFocused, setIsFocused] = useState(false);
  const isNarrow = useIsNarrow();
  const scale = useBarTextScale();
  usePreparedSearch(isFocused);

  return (
    <View style={[styles.box, { minWidth: 100 * scale }, isFocused && styles.focused]}>
      {!isNarrow && <Icon name="search" color="secondary" />}
      <TextInput
        aria-label="Search releases"
        placeholder="Search"
        placeholderTextColor={palette.placeholder}
        value={query}
        onChangeText={setQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        testID="search-input"
        style={styles.input}
      />
      {query !== "" && (
        <IconButton
          icon="close"
          label="Clear search"
          color="secondary"
          onPress={() => setQuery("")}
        />
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    box: {
      ...flexRow,
      flex: 1,
      paddingLeft: spacing.sm,
      backgroundColor: palette.card,
      borderColor: palette.divider,
      borderRadius: radius.chip,
      borderWidth: 1,
    },
    focused: { backgroundColor: palette.focusFill, borderColor: palette.primary },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      padding: 0,
      paddingLeft: spacing.xs,
      fontSize: typography.body.fontSize,
      color: palette.text,
      // The box shows the focus.
      outlineStyle: "solid",
      outlineWidth: 0,
    },
  })
);
