// A browser resizes the page around its keyboard and keeps the caret in view by itself.
export { Fragment as KeyboardProvider } from "react";
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from "react-native";
