import type { FlashListRef } from "@shopify/flash-list";
import type { RefObject } from "react";

import type { Entry } from "@/core/view/filter";

/** Phones move the focus by where things are on the screen, so recycling does not disturb it. */
export function useRowOrder(_listRef: RefObject<FlashListRef<Entry> | null>): void {}
