import { useWindowDimensions } from "react-native";

import { centeredColumn, MAX_BAR_TEXT_SCALE } from "@/theme/tokens";

/**
 * How much width there is for the text size. The smallest phones are narrow, and only large text
 * makes one cramped.
 */
export function useBreakpoint(): "cramped" | "narrow" | "regular" | "wide" {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = Math.min(width, centeredColumn.maxWidth) / fontScale;
  if (scaledWidth < 240) return "cramped";
  if (scaledWidth < 360) return "narrow";
  return scaledWidth < centeredColumn.maxWidth ? "regular" : "wide";
}

/** How much the text in a bar is enlarged. */
export function useBarTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_BAR_TEXT_SCALE);
}

export function useIsNarrow(): boolean {
  const breakpoint = useBreakpoint();
  return breakpoint === "narrow" || breakpoint === "cramped";
}
