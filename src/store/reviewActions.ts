import type { Settings } from "@/core/notebook/settings";
import type { Status } from "@/core/release/fields";
import { NO_FILTER, type ListFilter } from "@/core/view/filter";
import { playSelectionHaptic } from "@/services/haptics";
import { toggled } from "@/utils/collections";

import { selectEntries, selectListedRows, selectSelected } from "./selectors";
import { changeSettings } from "./settingsActions";
import { getState, setState, type RowPrompt } from "./state";

const HOLD_MS = 2000;
let holdTimer: ReturnType<typeof setTimeout> | undefined;

export function toggleStatusFilter(status: Status): void {
  playSelectionHaptic();
  changeFilter({ statuses: toggled(getState().filter.statuses, status) });
}

export function setQuery(query: string): void {
  changeFilter({ query, includesNotes: getState().filter.includesNotes && query.trim() !== "" });
}

export function includeNotes(): void {
  changeFilter({ includesNotes: true });
}

export function clearFilters(): void {
  changeFilter(NO_FILTER);
}

export function toggleSort(): void {
  changeArrangement({
    sortMode: getState().settings.sortMode === "priority" ? "updated" : "priority",
  });
}

export function toggleGrouping(): void {
  changeArrangement({ isGrouped: !getState().settings.isGrouped });
}

export function toggleFold(status: Status): void {
  changeArrangement({ foldedStatuses: [...toggled(getState().settings.foldedStatuses, status)] });
}

/** Keeps every row where it is for a moment, so that a second swipe reaches the same release. */
export function holdPlaces(): void {
  setState((state) => ({ heldEntries: selectEntries(state) }));
  clearTimeout(holdTimer);
  holdTimer = setTimeout(() => setState({ heldEntries: null }), HOLD_MS);
}

export function setSwipedRow(swipedId: string | null): void {
  setState({ swipedId });
}

export function openRowPrompt(kind: RowPrompt["kind"], id: string): void {
  setState({ rowPrompt: { kind, id } });
}

export function closeRowPrompt(): void {
  setState({ rowPrompt: null, swipedId: null });
}

export function startWalk(): void {
  setState((state) => ({
    walk: { rows: selectListedRows(state), releases: state.releases },
    swipedId: null,
  }));
}

/** Returns the screens to how they are at launch, in case their state caused a crash. */
export function resetView(): void {
  setState(({ unsaved }) => ({
    recoveredDraftIds: unsaved.map((draft) => draft.id),
    selectedIds: null,
    rowPrompt: null,
    toast: null,
  }));
  clearFilters();
}

function changeFilter(changes: Partial<ListFilter>): void {
  setState(({ filter }) => ({
    filter: { ...filter, ...changes },
    heldEntries: null,
    swipedId: null,
  }));
  dropHiddenSelection();
}

function changeArrangement(changes: Partial<Settings>): void {
  playSelectionHaptic();
  setState({ heldEntries: null, swipedId: null });
  changeSettings(changes);
  dropHiddenSelection();
}

function dropHiddenSelection(): void {
  const state = getState();
  if (state.selectedIds) setState({ selectedIds: new Set(selectSelected(state)) });
}
