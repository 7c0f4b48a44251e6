import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { themed, usePalette } from "@/theme/themed";
import { radius, spacing, MIN_TOUCH_SIZE, typography } from "@/theme/tokens";

import { Announcement } from "../feedback/Announcement";

import { Labelled } from "./Labelled";
import { Text } from "./Text";

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown while the field has the focus. */
  counter?: string;
  error?: string;
  /** Something to know that does not stop a save. */
  remark?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  counter,
  error,
  remark,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? remark;
  return (
    <Labelled label={label} aside={isFocused ? counter : undefined}>
      <TextInput
        autoComplete="off"
        {...input}
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholderTextColor={palette.placeholder}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      {message !== undefined && (
        <Announcement text={message}>
          <Text variant="small" color={error ? "dangerText" : "warning"}>
            {message}
          </Text>
        </Announcement>
      )}
    </Labelled>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    input: {
      minHeight: MIN_TOUCH_SIZE + spacing.xs,
      padding: spacing.md,
      fontSize: typography.body.fontSize,
      color: palette.text,
      backgroundColor: palette.card,
      borderColor: palette.fieldBorder,
      borderRadius: radius.control,
      borderWidth: 1,
      outlineColor: palette.primary,
    },
    multiline: {
      minHeight: 2 * MIN_TOUCH_SIZE,
      lineHeight: typography.body.lineHeight,
      textAlignVertical: "top",
    },
    focused: {
      backgroundColor: palette.focusFill,
      borderColor: palette.primary,
      outlineStyle: "solid",
      outlineWidth: 1,
    },
    invalid: { borderColor: palette.dangerText, outlineColor: palette.dangerText },
  })
);
