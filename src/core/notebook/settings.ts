import { STATUSES } from "@/core/release/fields";

export const SCHEMA_VERSION = 1;

function oneOf<const T>(choices: readonly T[], fallback: NoInfer<T>): (stored: unknown) => T {
  return (stored) => choices.find((choice) => choice === stored) ?? fallback;
}

/** Each setting, with its default. Every launch reads them, so they do without loading zod. */
const SETTINGS = {
  defaultStatus: oneOf(STATUSES, "draft"),
  csvDelimiter: oneOf(["comma", "semicolon"], "comma"),
  sortMode: oneOf(["priority", "updated"], "priority"),
  isGrouped: oneOf([true, false], false),
  foldedStatuses: (stored: unknown) =>
    STATUSES.filter((status) => Array.isArray(stored) && stored.includes(status)),
  schemaVersion: (stored: unknown) => Math.max(Number(stored) || 0, SCHEMA_VERSION),
};

export type Settings = {
  readonly [Name in keyof typeof SETTINGS]: ReturnType<(typeof SETTINGS)[Name]>;
};

/** A bad setting falls back alone. */
export function readSettings(value: unknown): Settings {
  const stored = (value ?? {}) as Record<string, unknown>;
  return Object.fromEntries(
    Object.entries(SETTINGS).map(([name, read]) => [name, read(stored[name])])
  ) as Settings;
}
