import type { Release } from "@/core/release/release";

import type { Draft } from "./draft";
import type { Settings } from "./settings";

/** Everything that is stored. */
export interface Notebook {
  releases: readonly Release[];
  settings: Settings;
  drafts: readonly Draft[];
}

/** Why nothing may be written until the next launch. */
export type WriteLock = "unreadable" | "newerVersion";

/** Stored releases that could not all be read. */
export interface Damage {
  rawText: string;
  keptRows: number;
}
