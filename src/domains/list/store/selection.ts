import { playSelectionHaptic } from "@/services/haptics";
import { selectListedRows } from "@/store/selectors";
import { getState } from "@/store/state";
import { toggled } from "@/utils/collections";

import { useList } from "./state";

/** Selection always passes through here, so only a row that the view lists is ever selected. */
export function selectWhere(isWanted: (id: string) => boolean): void {
  const listed = selectListedRows(getState()).map((row) => row.id);
  useList.setState({ selectedIds: new Set(listed.filter(isWanted)), swipedId: null });
}

export function selectNone(): void {
  selectWhere(() => false);
}

export function selectAllListed(): void {
  selectWhere(() => true);
}

/** Starts selection mode if it is off. */
export function toggleSelected(id: string): void {
  playSelectionHaptic();
  const wanted = toggled(useList.getState().selectedIds ?? [], id);
  selectWhere((other) => wanted.has(other));
}

export function endSelection(): void {
  useList.setState({ selectedIds: null });
}
