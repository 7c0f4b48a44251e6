import memoize from "memoize-one";

import type { Settings } from "@/core/notebook/settings";
import type { Status } from "@/core/release/fields";
import type { Release } from "@/core/release/release";
import type { Entry } from "@/core/view/filter";
import { inOrder } from "@/core/view/order";
import { isMatch, searched, toNeedle } from "@/core/view/search";
import {
  narrowed,
  rowsOf,
  sectioned,
  splitByStatus,
  type RowsByStatus,
} from "@/core/view/sections";
import { counted, withCommas } from "@/utils/text";

import type { NotebookState } from "./state";

// The list is derived in steps: order, search, chips, sections. Each runs only when its input changes.

type Rows = readonly Release[];

const NONE_FOLDED: readonly Status[] = [];
const lastOrdered: Partial<Record<Settings["sortMode"], Rows>> = {};

const order = memoize(
  (rows: Rows, mode: Settings["sortMode"]) =>
    (lastOrdered[mode] = inOrder(rows, mode, lastOrdered[mode]))
);
const needleOf = memoize(toNeedle);
const search = memoize(searched);
const split = memoize(splitByStatus);
const narrow = memoize(narrowed);
const group = memoize(sectioned);
const listedRows = memoize(rowsOf);
/** Changes when the filter, search, sort or grouping does. */
export function selectViewKey({ filter, settings }: NotebookState): string {
  const { statuses, query, includesNotes } = filter;
  return [settings.sortMode, settings.isGrouped, ...statuses, includesNotes, query].join();
}

export function selectOrdered({ releases, settings }: NotebookState): Rows {
  return order(releases, settings.sortMode);
}

export function selectNeedle({ filter }: NotebookState): string {
  return needleOf(filter.query);
}

/** Empty for a row that the search is about to remove, so that the row is not drawn again first. */
export function selectHighlight(state: NotebookState, release: Release): string {
  const needle = selectNeedle(state);
  return needle && isMatch(release, needle, state.filter.includesNotes) ? needle : "";
}

export function selectIsFiltered(state: NotebookState): boolean {
  return state.filter.statuses.size > 0 || selectNeedle(state) !== "";
}

function selectSearched(state: NotebookState): Rows {
  return search(selectOrdered(state), selectNeedle(state), state.filter.includesNotes);
}

/** What the chips count: it follows the search, and never the chips. */
export function selectByStatus(state: NotebookState): RowsByStatus {
  return split(selectSearched(state));
}

/** The rows that pass the search and the chips, folded or not. */
export function selectNarrowed(state: NotebookState): Rows {
  const [only, ...others] = state.filter.statuses;
  // The chips' counts have already gathered the rows of each status.
  if (only && others.length === 0) return selectByStatus(state)[only];
  return narrow(selectSearched(state), state.filter.statuses);
}

/** How many more rows the list would have if the search took in the long notes. */
export function selectNoteOnlyCount(state: NotebookState): number {
  const withNotes = searched(
    narrowed(state.releases, state.filter.statuses),
    selectNeedle(state),
    true
  );
  return withNotes.length - selectNarrowed(state).length;
}

/** "40 releases" or "7 of 40 releases". */
export function selectTally(state: NotebookState): string {
  const total = counted(state.releases.length, "release");
  return selectIsFiltered(state)
    ? `${withCommas(selectNarrowed(state).length)} of ${total}`
    : total;
}

export function selectEntries(state: NotebookState): readonly Entry[] {
  if (!state.settings.isGrouped) return selectNarrowed(state);
  // Folding never hides a search match.
  const folded = selectNeedle(state) ? NONE_FOLDED : state.settings.foldedStatuses;
  return group(selectByStatus(state), state.filter.statuses, folded);
}

/** The rows that scrolling would show. */
export function selectListedRows(state: NotebookState): Rows {
  return listedRows(selectEntries(state));
}
