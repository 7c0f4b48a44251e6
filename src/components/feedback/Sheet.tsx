import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themed } from "@/theme/themed";
import { centeredColumn, radius, spacing } from "@/theme/tokens";

import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

import { ConfirmCard, type ConfirmCardProps } from "./ConfirmCard";
import { Overlay } from "./Overlay";
import type { OverlayControl } from "./useOverlay";

interface SheetProps {
  control: OverlayControl;
  title: string;
  subtitle?: string;
  /** Shown just above the sheet: the place for a toast. */
  above?: ReactNode;
  /** Takes the sheet's place while it is asked, in the same Modal. */
  question?: ConfirmCardProps;
  /** Replaces plain closing, for a sheet that may have to ask first. */
  onRequestClose?: () => void;
  children: ReactNode;
}

export function Sheet({
  control,
  title,
  subtitle,
  above,
  question,
  onRequestClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (question) {
    return (
      <Overlay
        control={control}
        label={question.title}
        place="center"
        onRequestClose={question.onDismiss}
      >
        <ConfirmCard {...question} />
      </Overlay>
    );
  }

  const requestClose = onRequestClose ?? ((): void => control.close());
  return (
    <Overlay
      control={control}
      label={subtitle ? `${title}, ${subtitle}` : title}
      place="flex-end"
      onRequestClose={requestClose}
    >
      {above}
      <View style={styles.sheet}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          <View style={styles.head}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="small" color="secondary">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton
              icon="close"
              label="Close"
              color="secondary"
              onPress={requestClose}
              testID="sheet-close"
            />
          </View>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    sheet: {
      ...centeredColumn,
      flexShrink: 1,
      backgroundColor: palette.card,
      borderColor: palette.divider,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      borderWidth: 1,
      borderBottomWidth: 0,
    },
    scroller: { flexGrow: 0 },
    content: { gap: spacing.md, padding: spacing.lg },
    head: { flexDirection: "row", marginRight: -spacing.sm, marginTop: -spacing.sm },
    titles: { flex: 1, justifyContent: "center", paddingTop: spacing.sm },
  })
);
