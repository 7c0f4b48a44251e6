import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

/** Android's own feedback needs no permission, unlike the vibrator. */
export function playSelectionHaptic(): void {
  if (Platform.OS === "ios") void selectionAsync();
  if (Platform.OS === "android") void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
}
