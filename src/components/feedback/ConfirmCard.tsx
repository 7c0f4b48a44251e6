import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { themed } from "@/theme/themed";
import { cardSurface, spacing } from "@/theme/tokens";

import { ButtonRow } from "../layout/ButtonRow";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

export interface ConfirmCardProps {
  title: string;
  detail: string;
  acceptTitle: string;
  dismissTitle?: string;
  canAccept?: boolean;
  onAccept: () => void;
  onDismiss: () => void;
  children?: ReactNode;
}

/** A question and its two answers, for a ConfirmDialog or in a Sheet's place. */
export function ConfirmCard({
  title,
  detail,
  acceptTitle,
  dismissTitle = "Cancel",
  canAccept = true,
  onAccept,
  onDismiss,
  children,
}: ConfirmCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="secondary">{detail}</Text>
        {children}
        <ButtonRow>
          <Button fills title={dismissTitle} onPress={onDismiss} testID="confirm-dismiss" />
          <Button
            fills
            kind="dangerSolid"
            title={acceptTitle}
            disabled={!canAccept}
            onPress={onAccept}
            testID="confirm-accept"
          />
        </ButtonRow>
      </ScrollView>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: {
      ...cardSurface(palette),
      alignSelf: "center",
      flexShrink: 1,
      width: "92%",
      maxWidth: 400,
      marginVertical: spacing.lg,
    },
    scroller: { flexGrow: 0 },
    content: { gap: spacing.lg, padding: spacing.xl },
  })
);
