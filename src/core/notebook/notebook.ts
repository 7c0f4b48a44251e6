import memoize from "memoize-one";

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

// An open screen asks for the same release at every change of the store, each keystroke included.
const find = memoize((releases: readonly Release[], id: string | null | undefined) =>
  releases.find((release) => release.id === id)
);

export function findRelease(
  { releases }: Pick<Notebook, "releases">,
  id: string | null | undefined
): Release | undefined {
  return find(releases, id);
}
