import { statusAfter } from "@/core/release/rules";
import { playSelectionHaptic } from "@/services/haptics";
import { setChoice } from "@/store/releaseActions";
import { selectEntries } from "@/store/selectors";
import { findRelease, getState } from "@/store/state";
import { toggled } from "@/utils/collections";

import { releaseRows, select, useList, type Prompt } from "./state";

const HOLD_MS = 2000;
let holdTimer: ReturnType<typeof setTimeout> | undefined;

export function cycleStatus(id: string): void {
  const release = findRelease(getState(), id);
  if (!release) return;
  holdPlaces();
  setChoice([id], "status", statusAfter(release.status));
}

/** Keeps every row where it is for a moment, so that a second swipe reaches the same release. */
export function holdPlaces(): void {
  useList.setState(({ heldEntries }) => ({
    heldEntries: heldEntries ?? selectEntries(getState()),
  }));
  clearTimeout(holdTimer);
  holdTimer = setTimeout(releaseRows, HOLD_MS);
}

export function setSwipedRow(swipedId: string | null): void {
  useList.setState({ swipedId });
}

export function openRowPrompt(kind: Prompt["kind"], id: string): void {
  useList.setState({ prompt: { kind, id } });
}

export function closeRowPrompt(): void {
  useList.setState({ prompt: null, swipedId: null });
}

export function selectNone(): void {
  setSwipedRow(null);
  select(() => false);
}

export function selectAllListed(): void {
  select(() => true);
}

/** Starts selection mode if it is off. */
export function toggleSelected(id: string): void {
  playSelectionHaptic();
  setSwipedRow(null);
  const wanted = toggled(useList.getState().selectedIds ?? [], id);
  select((other) => wanted.has(other));
}

export function endSelection(): void {
  useList.setState({ selectedIds: null });
}
