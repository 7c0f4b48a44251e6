/** In the order that a right swipe steps through. */
export const STATUSES = ["draft", "checked", "needs_details", "ship_risk", "ready"] as const;
export const PRIORITIES = ["low", "medium", "high", "critical"] as const;
export const CHECKLIST_STATES = ["not_started", "in_progress", "complete"] as const;
export const LONG_NOTES = ["riskNote", "shipNote", "followUpNote"] as const;

/** In UTF-16 units. */
export const NOTE_LIMITS = {
  label: 80,
  versionNote: 40,
  platformNote: 60,
  riskNote: 2000,
  shipNote: 2000,
  followUpNote: 2000,
} as const;

export const MAX_RELEASES = 20_000;

export type Status = (typeof STATUSES)[number];
export type Priority = (typeof PRIORITIES)[number];
export type ChecklistState = (typeof CHECKLIST_STATES)[number];
export type LongNote = (typeof LONG_NOTES)[number];
export type Note = keyof typeof NOTE_LIMITS;

export function isLongNote(field: string): field is LongNote {
  return LONG_NOTES.some((note) => note === field);
}

/** The fields that are picked, not typed. */
export interface Choices {
  status: Status;
  checklistState: ChecklistState;
  priority: Priority;
}
