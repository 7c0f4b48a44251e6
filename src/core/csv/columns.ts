import { FIELD_NAMES } from "@/core/release/names";
import type { Release } from "@/core/release/release";

export type Field = Exclude<keyof Release, "id">;

/** The export's header, in order. */
export const COLUMNS: Record<string, Field> = {
  label: "label",
  version: "versionNote",
  platform: "platformNote",
  risk: "riskNote",
  ship: "shipNote",
  follow_up: "followUpNote",
  priority: "priority",
  checklist_state: "checklistState",
  status: "status",
  created_at: "createdAt",
  updated_at: "updatedAt",
};

/** What the screens call each column. */
export const COLUMN_TITLES: Record<Field, string> = {
  ...FIELD_NAMES,
  createdAt: "Created",
  updatedAt: "Updated",
};
