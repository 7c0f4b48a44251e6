import { STATUSES, type Status } from "@/core/release/fields";

export const SCHEMA_VERSION = 1;

/** The first choice is the default. */
function oneOf<const T>(choices: readonly [T, ...T[]], stored: unknown): T {
  return choices.find((choice) => choice === stored) ?? choices[0];
}

export interface Settings {
  readonly defaultStatus: Status;
  readonly csvDelimiter: "comma" | "semicolon";
  readonly sortMode: "priority" | "updated";
  readonly isGrouped: boolean;
  readonly foldedStatuses: readonly Status[];
  readonly schemaVersion: number;
}

/** A bad setting falls back alone. Every launch runs this, so it does without loading zod. */
export function readSettings(value: unknown): Settings {
  const stored: Partial<Record<keyof Settings, unknown>> = value ?? {};
  const folded = Array.isArray(stored.foldedStatuses) ? stored.foldedStatuses : [];
  const version = Number(stored.schemaVersion);
  return {
    defaultStatus: oneOf(STATUSES, stored.defaultStatus),
    csvDelimiter: oneOf(["comma", "semicolon"], stored.csvDelimiter),
    sortMode: oneOf(["priority", "updated"], stored.sortMode),
    isGrouped: stored.isGrouped === true,
    foldedStatuses: STATUSES.filter((status) => folded.includes(status)),
    schemaVersion: Number.isFinite(version) && version > SCHEMA_VERSION ? version : SCHEMA_VERSION,
  };
}
