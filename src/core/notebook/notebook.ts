import type { Release } from "@/core/release/release";

import type { Settings } from "./settings";
import type { UnsavedEdit } from "./unsaved";

/** Everything that is stored. */
export interface Notebook {
  releases: readonly Release[];
  settings: Settings;
  unsaved: readonly UnsavedEdit[];
}

/** Why nothing may be written until the next launch. */
export type WriteLock = "unreadable" | "newerVersion";

/** Stored releases that could not all be read. */
export interface Damage {
  rawText: string;
  keptRows: number;
}
