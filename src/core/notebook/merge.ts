import { LONG_NOTES } from "@/core/release/fields";
import type { Release, ReleaseFields } from "@/core/release/release";
import { indexById } from "@/utils/collections";

import type { Notebook } from "./notebook";

/**
 * Three-way merges: `mine` and `theirs` both grew from `base`, in two browser tabs or in a draft and
 * its release. Where both changed the same value mine wins, but no line of a long note is dropped.
 */
export function mergeNotebooks(base: Notebook, mine: Notebook, theirs: Notebook): Notebook {
  return {
    releases: mergeLists(base.releases, mine.releases, theirs.releases, mergeRelease),
    settings: mergeValues(base.settings, mine.settings, theirs.settings),
    unsaved: mergeLists(base.unsaved, mine.unsaved, theirs.unsaved, mergeValues),
  };
}

export function mergeFields<T extends ReleaseFields>(
  base: ReleaseFields,
  mine: ReleaseFields,
  theirs: T
): T {
  const merged: ReleaseFields = { ...mergeValues(base, mine, theirs) };
  for (const note of LONG_NOTES) {
    if (mine[note] === base[note]) continue;
    const known = new Set([...base[note].split("\n"), ...mine[note].split("\n")]);
    const added = theirs[note].split("\n").filter((line) => line && !known.has(line));
    merged[note] = [mine[note], ...added].filter(Boolean).join("\n");
  }
  return { ...theirs, ...merged };
}

function mergeRelease(base: Release, mine: Release, theirs: Release): Release {
  const updatedAt = mine.updatedAt > theirs.updatedAt ? mine.updatedAt : theirs.updatedAt;
  return { ...mergeFields(base, mine, theirs), updatedAt };
}

function mergeValues<T extends object>(base: T, mine: T, theirs: T): T {
  const changed = Object.entries(mine).filter(([name, value]) => value !== base[name as keyof T]);
  return changed.length === 0 ? theirs : { ...theirs, ...Object.fromEntries(changed) };
}

/** An item that one side deleted and the other changed is kept. */
function mergeLists<T extends { id: string }>(
  base: readonly T[],
  mine: readonly T[],
  theirs: readonly T[],
  mergeItem: (base: T, mine: T, theirs: T) => T
): readonly T[] {
  if (mine === base) return theirs;

  const [baseItems, myItems, theirItems] = [indexById(base), indexById(mine), indexById(theirs)];
  const shared = theirs.flatMap((their) => {
    const [original, my] = [baseItems.get(their.id), myItems.get(their.id)];
    if (my === original) return their;
    if (my) return original ? mergeItem(original, my, their) : my;
    return JSON.stringify(their) === JSON.stringify(original) ? [] : their;
  });
  const onlyMine = mine.filter((my) => !theirItems.has(my.id) && my !== baseItems.get(my.id));
  return [...shared, ...onlyMine];
}
