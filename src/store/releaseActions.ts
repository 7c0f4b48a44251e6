import { withDatedLine, type DatedLine } from "@/core/notes/append";
import type { Choices, LongNote } from "@/core/release/fields";
import { FIELD_NAMES, VALUE_NAMES } from "@/core/release/names";
import type { Release } from "@/core/release/release";
import { revised } from "@/core/release/rules";
import { NO_FILTER } from "@/core/view/filter";
import { playSelectionHaptic } from "@/services/haptics";
import { removeSharedFiles } from "@/services/sharing";
import { counted } from "@/utils/text";

import { commit, commitUndoable } from "./commit";
import { forgetDamage } from "./persistence";
import { getState } from "./state";

/** Rows that already have the value are left as they are. */
export function setChoice<F extends keyof Choices>(
  ids: Iterable<string>,
  field: F,
  value: Choices[F]
): void {
  const chosen = new Set(ids);
  const now = new Date().toISOString();
  const changed: Release[] = [];
  const releases = getState().releases.map((row) => {
    if (!chosen.has(row.id) || row[field] === value) return row;
    changed.push(row);
    return revised(row, { [field]: value }, now);
  });
  if (changed.length === 0) return;

  playSelectionHaptic();
  const name = VALUE_NAMES[value];
  const outcome = field === "status" ? name : `${FIELD_NAMES[field]} ${name.toLowerCase()}`;
  void commitUndoable(releases, `${subject(changed)}: ${outcome}`);
}

export function addLine(release: Release, field: LongNote, text: string): DatedLine {
  const now = new Date().toISOString();
  const line = withDatedLine(release, field, text, Date.parse(now));
  if (line.kind === "fits") {
    void commitUndoable(
      getState().releases.map((row) =>
        row.id === release.id ? revised(row, { [field]: line.note }, now) : row
      ),
      `${release.label}: Line added to ${FIELD_NAMES[field].toLowerCase()}`
    );
  }
  return line;
}

export function deleteReleases(ids: Iterable<string>): void {
  const chosen = new Set(ids);
  const { releases } = getState();
  const deleted = releases.filter((row) => chosen.has(row.id));
  if (deleted.length === 0) return;
  void commitUndoable(
    releases.filter((row) => !chosen.has(row.id)),
    `Deleted ${subject(deleted)}`
  );
}

export function deleteEverything(): void {
  forgetDamage();
  removeSharedFiles();
  void commit({ releases: [], unsaved: [], filter: NO_FILTER }, () => ({
    title: "All releases deleted",
  }));
}

function subject(rows: readonly Release[]): string {
  return rows.length === 1 && rows[0] ? rows[0].label : counted(rows.length, "release");
}
