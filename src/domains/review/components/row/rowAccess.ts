import type { TextProps } from "react-native";

import { onKeys } from "@/components/ui/keys";
import type { Release } from "@/domains/releases/types/release";
import { fullName, VALUE_NAMES } from "@/domains/releases/utils/names";
import { statusAfter } from "@/domains/releases/utils/rules";
import { cycleStatus } from "@/store/releaseActions";
import { openRowPrompt } from "@/store/reviewActions";
import { toggleSelected } from "@/store/selectionActions";

/** Gives a row's title the tap, both swipes and the long press, for screen readers and keyboards. */
export function rowAccess(
  release: Release,
  isSelected: boolean | undefined,
  onPress: () => void
): TextProps {
  const { id, status, priority, checklistState } = release;
  const advance = (): void => cycleStatus(id);
  const remove = (): void => openRowPrompt("delete", id);
  const select = (): void => toggleSelected(id);
  const actions: Record<string, () => void> = { activate: onPress, advance, remove, select };

  const shared: TextProps = {
    "aria-label":
      `${fullName(release)}, ${VALUE_NAMES[status]}, ${VALUE_NAMES[priority]} priority, ` +
      `checklist ${VALUE_NAMES[checklistState].toLowerCase()}`,
    onAccessibilityAction: ({ nativeEvent }) => actions[nativeEvent.actionName]?.(),
  };
  if (isSelected !== undefined) {
    return {
      ...shared,
      ...onKeys({ " ": select, Enter: select, x: select }),
      role: "checkbox",
      "aria-checked": isSelected,
      accessibilityActions: [{ name: "activate" }],
    };
  }
  return {
    ...shared,
    ...onKeys({
      ArrowRight: advance,
      ArrowLeft: remove,
      Delete: remove,
      Backspace: remove,
      x: select,
    }),
    role: "button",
    accessibilityActions: [
      { name: "activate" },
      { name: "advance", label: `Set status to ${VALUE_NAMES[statusAfter(status)]}` },
      { name: "remove", label: "Delete" },
      { name: "select", label: "Select" },
    ],
  };
}
