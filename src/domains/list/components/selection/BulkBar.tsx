import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Sheet } from "@/components/feedback/Sheet";
import { BottomBar } from "@/components/layout/BottomBar";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { ChoicePicker, DeleteDialog } from "@/domains/releases";
import { setChoice } from "@/store/releaseActions";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { counted } from "@/utils/text";

import { endSelection } from "../../store/actions";
import { useList } from "../../store/state";

const ACTIONS = [
  {
    prompt: "status",
    title: "Status",
    icon: "flag-outline",
    color: "primary",
    testID: "bulk-status",
  },
  {
    prompt: "checklistState",
    title: "Checklist",
    icon: "list-outline",
    color: "primary",
    testID: "bulk-checklist",
  },
  {
    prompt: "delete",
    title: "Delete",
    icon: "trash-outline",
    color: "dangerText",
    testID: "bulk-delete",
  },
] as const;

export function BulkBar(): ReactNode {
  const ids = [...(useList((state) => state.selectedIds) ?? [])];
  const [prompt, setPrompt] = useState<(typeof ACTIONS)[number]["prompt"]>();
  const closePrompt = (): void => setPrompt(undefined);
  const isEmpty = ids.length === 0;

  return (
    <BottomBar>
      <View style={[styles.actions, isEmpty && styles.disabled]}>
        {ACTIONS.map(({ prompt: own, title, icon, color, testID }) => (
          <Touchable
            key={own}
            label={title}
            disabled={isEmpty}
            onPress={() => setPrompt(own)}
            testID={testID}
            style={styles.action}
          >
            <Icon name={icon} color={color} size="large" />
            <Text variant="label" color={color}>
              {title}
            </Text>
          </Touchable>
        ))}
      </View>
      {prompt === "delete" ? (
        <DeleteDialog ids={ids} onDeleted={endSelection} onDismiss={closePrompt} />
      ) : (
        prompt && (
          <Sheet title={`Change ${counted(ids.length, "release")}`} onClose={closePrompt}>
            <ChoicePicker
              field={prompt}
              onPick={(value) => {
                setChoice(ids, prompt, value);
                endSelection();
              }}
            />
          </Sheet>
        )
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap" },
  disabled: { opacity: 0.4 },
  action: { flexGrow: 1, alignItems: "center", minWidth: "30%", minHeight: MIN_TOUCH_SIZE },
});
