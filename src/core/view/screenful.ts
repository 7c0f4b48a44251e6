import { versionAndPlatform } from "@/core/release/names";

import type { Entry } from "./filter";
import { previewOf } from "./preview";
import { isSection } from "./sections";

/** The least height of each part of the list, at the standard text size. */
const LEAST = { section: 44, row: 88, version: 20, preview: 40 };

/** As many of the first entries as are sure to fill `height`. */
export function firstScreenful(entries: readonly Entry[], height: number): readonly Entry[] {
  let filled = 0;
  const last = entries.findIndex((entry) => (filled += leastHeight(entry)) >= height);
  return last < 0 ? entries : entries.slice(0, last + 1);
}

function leastHeight(entry: Entry): number {
  if (isSection(entry)) return LEAST.section;
  const hasVersion = versionAndPlatform(entry) !== "";
  return LEAST.row + (hasVersion ? LEAST.version : 0) + (previewOf(entry, "") ? LEAST.preview : 0);
}
