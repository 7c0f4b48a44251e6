import { playSelectionHaptic } from "@/services/haptics";
import { toggled } from "@/utils/collections";

import { selectListedRows } from "./selectors";
import { setState } from "./state";

export function selectNone(): void {
  setState({ selectedIds: new Set(), heldEntries: null, swipedId: null });
}

export function selectAllListed(): void {
  setState((state) => ({ selectedIds: new Set(selectListedRows(state).map((row) => row.id)) }));
}

/** Starts selection mode if it is off. */
export function toggleSelected(id: string): void {
  playSelectionHaptic();
  setState(({ selectedIds }) => ({ selectedIds: toggled(selectedIds ?? [], id), swipedId: null }));
}

export function endSelection(): void {
  setState({ selectedIds: null });
}
