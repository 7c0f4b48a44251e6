import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { Tone } from "@/theme/palette";
import { themed, usePalette } from "@/theme/themed";
import { MIN_TOUCH_SIZE, radius } from "@/theme/tokens";

import { useIsNarrow } from "../layout/useBreakpoint";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Segment<Value> {
  value: Value;
  name: string;
  /** Stands above the name. */
  icon?: IconName;
  tone?: Tone;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | undefined;
  onPick: (value: Value) => void;
  /** Each segment's test ID is this, a hyphen and its value. */
  testIDPrefix: string;
  style?: StyleProp<ViewStyle>;
}

/** Picks one of a few values with one tap. The segments wrap only under large text. */
export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onPick,
  testIDPrefix,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {segments.map((segment) => (
        <SegmentButton
          key={segment.value}
          segment={segment}
          isPicked={segment.value === value}
          isNarrow={isNarrow}
          onPick={onPick}
          testID={`${testIDPrefix}-${segment.value}`}
        />
      ))}
    </View>
  );
}

interface SegmentButtonProps<Value> {
  segment: Segment<Value>;
  isPicked: boolean;
  isNarrow: boolean;
  onPick: (value: Value) => void;
  testID: string;
}

function SegmentButton<Value>({
  segment: { value, name, icon, tone },
  isPicked,
  isNarrow,
  onPick,
  testID,
}: SegmentButtonProps<Value>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const color = isPicked ? (tone ?? "primary") : "secondary";
  const backgroundColor = tone ? palette[`${tone}Fill`] : palette.card;
  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={isPicked}
      onPress={() => onPick(value)}
      testID={testID}
      style={[styles.segment, isPicked && { backgroundColor, borderColor: palette[color] }]}
    >
      {icon && <Icon name={icon} color={color} size="small" />}
      <Text variant={icon ? "tag" : "small"} color={color} style={styles.name}>
        {icon && isNarrow ? name.replace(" ", "\n") : name}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      flexWrap: "wrap",
      padding: 2,
      backgroundColor: palette.inset,
      borderRadius: radius.control + 2,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: "center",
      justifyContent: "center",
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
      padding: 2,
      borderColor: "transparent",
      borderRadius: radius.control,
      borderWidth: 1.5,
    },
    // One weight for both states, so that a pick moves nothing.
    name: { fontWeight: "500", textAlign: "center" },
  })
);
