import type { ChecklistState, Choices, LongNote, Note, Priority, Status } from "./fields";
import type { Release } from "./release";

export const VALUE_NAMES: Record<Status | ChecklistState | Priority, string> = {
  draft: "Draft",
  checked: "Checked",
  needs_details: "Needs details",
  ship_risk: "Ship risk",
  ready: "Ready",
  not_started: "Not started",
  in_progress: "In progress",
  complete: "Complete",
  low: "Low",
  medium: "Medium",
  high: "High",
  critical: "Critical",
};

export const FIELD_NAMES: Record<Note | keyof Choices, string> = {
  label: "Label",
  versionNote: "Version",
  platformNote: "Platform",
  riskNote: "Risk note",
  shipNote: "Ship note",
  followUpNote: "Follow-up note",
  status: "Status",
  checklistState: "Checklist",
  priority: "Priority",
};

export const SHORT_NOTE_NAMES: Record<LongNote, string> = {
  riskNote: "Risk",
  shipNote: "Ship",
  followUpNote: "Follow-up",
};

/** "2.10 · Android 10+". */
export function versionAndPlatform({ versionNote, platformNote }: Release): string {
  return [versionNote, platformNote].filter(Boolean).join(" · ");
}

/** Labels repeat across versions and platforms, so a question names all three. */
export function fullName(release: Release): string {
  return [release.label, versionAndPlatform(release)].filter(Boolean).join(" · ");
}
