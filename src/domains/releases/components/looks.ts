import type { IconName } from "@/components/ui/Icon";
import type { ChecklistState, Status } from "@/core/release/fields";
import type { Tone } from "@/theme/palette";

export const STATUS_LOOKS: Record<Status, { icon: IconName; tone: Tone }> = {
  draft: { icon: "create-outline", tone: "neutral" },
  checked: { icon: "checkmark-done-outline", tone: "info" },
  needs_details: { icon: "help-circle-outline", tone: "warning" },
  ship_risk: { icon: "warning-outline", tone: "danger" },
  ready: { icon: "rocket-outline", tone: "success" },
};

export const CHECKLIST_ICONS: Record<ChecklistState, IconName> = {
  not_started: "ellipse-outline",
  in_progress: "contrast",
  complete: "checkmark-circle",
};
