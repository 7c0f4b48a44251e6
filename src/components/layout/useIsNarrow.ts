import { useWindowDimensions } from "react-native";

/** Below this, the five statuses need a third line unless they drop their icons. */
const ROOMY_WIDTH = 375;

/** Whether the screen is narrow for its text size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
