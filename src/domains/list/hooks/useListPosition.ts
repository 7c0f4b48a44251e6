import type { FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useState, type RefObject } from "react";

import type { Status } from "@/core/release/fields";
import type { Entry, Section } from "@/core/view/filter";
import { isSection } from "@/core/view/sections";
import { selectViewKey } from "@/store/selectors";
import { useNotebook } from "@/store/state";
import { toggleFold } from "@/store/viewActions";

interface ListPosition {
  /** The section that is being scrolled through, once its own header has left the top. */
  pinned: Section | undefined;
  onScroll: () => void;
  foldPinned: (status: Status) => void;
}

/** The pinned section header, and the return to the top for a new view. */
export function useListPosition(
  listRef: RefObject<FlashListRef<Entry> | null>,
  entries: readonly Entry[]
): ListPosition {
  const isGrouped = useNotebook((state) => state.settings.isGrouped);
  const [pinnedStatus, setPinnedStatus] = useState<Status>();
  const sections = isGrouped ? entries.filter(isSection) : [];
  const pinned = sections.find(({ status }) => status === pinnedStatus);

  // A new filter, search, sort or grouping shows the top of its result.
  const viewKey = useNotebook(selectViewKey);
  useLayoutEffect(() => {
    const list = listRef.current;
    if (list?.getAbsoluteLastScrollOffset()) list.scrollToTop({ animated: false });
  }, [listRef, viewKey]);

  const topOf = (entry: Entry): number =>
    listRef.current?.getLayout(entries.indexOf(entry))?.y ?? 0;

  return {
    pinned,
    onScroll: () => {
      const offset = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
      setPinnedStatus(sections.findLast((section) => topOf(section) < offset)?.status);
    },
    foldPinned: (status) => {
      if (pinned) listRef.current?.scrollToOffset({ offset: topOf(pinned), animated: false });
      toggleFold(status);
    },
  };
}
