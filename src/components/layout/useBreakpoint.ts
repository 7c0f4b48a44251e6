import { useWindowDimensions } from "react-native";

/**
 * How much width there is for the text size. The five statuses take two lines on a regular screen,
 * two without their icons on a narrow one, and one on a wide one.
 */
export function useBreakpoint(): "narrow" | "regular" | "wide" {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < 375) return "narrow";
  return width / fontScale < 680 ? "regular" : "wide";
}
