import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { themed } from "@/theme/themed";
import { cardSurface, spacing } from "@/theme/tokens";

import { ButtonRow } from "../layout/ButtonRow";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

import { Overlay } from "./Overlay";

interface ConfirmDialogProps {
  title: string;
  detail: string;
  acceptTitle: string;
  dismissTitle?: string;
  canAccept?: boolean;
  onAccept: () => void;
  onDismiss: () => void;
  children?: ReactNode;
}

/** A dialog that asks before something is destroyed. */
export function ConfirmDialog({
  title,
  detail,
  acceptTitle,
  dismissTitle = "Cancel",
  canAccept = true,
  onAccept,
  onDismiss,
  children,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Overlay label={title} place="center" onClose={onDismiss}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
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
    </Overlay>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    dialog: {
      ...cardSurface(palette),
      alignSelf: "center",
      flexShrink: 1,
      width: "92%",
      maxWidth: 400,
      marginVertical: spacing.lg,
    },
    content: { gap: spacing.lg, padding: spacing.xl },
  })
);
