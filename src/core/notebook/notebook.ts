import type { Release } from "@/core/release/release";

import type { Settings } from "./settings";
import type { Unsaved } from "./unsaved";

/** Everything that is stored. */
export interface Notebook {
  releases: readonly Release[];
  settings: Settings;
  unsaved: readonly Unsaved[];
}

/** Why nothing may be written until the notebook is opened again. */
export type WriteLock = "unreadable" | "newerVersion" | "otherTab";

/** Stored releases that could not all be read. */
export interface Damage {
  rawText: string;
  keptRows: number;
}

export function findRelease(
  { releases }: Pick<Notebook, "releases">,
  id: string | null | undefined
): Release | undefined {
  return releases.find((release) => release.id === id);
}
