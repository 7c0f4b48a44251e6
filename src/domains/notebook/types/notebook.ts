import type { Draft } from "@/domains/editing/types/draft";
import type { Release } from "@/domains/releases/types/release";
import type { Settings } from "@/domains/settings/types/settings";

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
