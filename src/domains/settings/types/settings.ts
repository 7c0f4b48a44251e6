import * as z from "zod/mini";

import { STATUSES } from "@/domains/releases/types/fields";

export const SCHEMA_VERSION = 1;

/** A bad setting falls back to its default alone. */
const settingsSchema = z.object({
  defaultStatus: z.catch(z.enum(STATUSES), "draft"),
  csvDelimiter: z.catch(z.enum(["comma", "semicolon"]), "comma"),
  sortMode: z.catch(z.enum(["priority", "updated"]), "priority"),
  isGrouped: z.catch(z.boolean(), false),
  foldedStatuses: z.catch(z.array(z.enum(STATUSES)), []),
  schemaVersion: z.catch(z.number().check(z.gte(SCHEMA_VERSION)), SCHEMA_VERSION),
});

export type Settings = Readonly<z.output<typeof settingsSchema>>;

export function readSettings(value: unknown): Settings {
  return settingsSchema.safeParse(value).data ?? settingsSchema.parse({});
}
