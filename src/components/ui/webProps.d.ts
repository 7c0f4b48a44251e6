import type { KeyboardEvent } from "react";
import "react-native";

// What react-native-web accepts beyond React Native's own types. Phones ignore these.
declare module "react-native" {
  interface ViewStyle {
    visibility?: "hidden";
  }
  interface AccessibilityProps {
    "aria-pressed"?: boolean;
    onKeyDown?: (event: KeyboardEvent) => void;
  }
}
