import { useEffect, useRef, type ComponentRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { centeredColumn, spacing } from "@/theme/tokens";

import { KeyboardAwareScrollView } from "./keyboard";

/** Room under the caret for a field's message. */
const CARET_CLEARANCE = 64;

interface ScrollingColumnProps {
  /** What the content is about. A new topic starts at the top. */
  topic?: string;
  children: ReactNode;
}

/** The body of a screen. It scrolls to keep the caret above the keyboard. */
export function ScrollingColumn({ topic, children }: ScrollingColumnProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const shownTopic = useRef(topic);

  useEffect(() => {
    if (shownTopic.current !== topic) scroller.current?.scrollTo({ y: 0, animated: false });
    shownTopic.current = topic;
  }, [topic]);

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...centeredColumn, flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
