import { Platform, type AccessibilityProps, type TextInputProps } from "react-native";

/** Props that make Enter submit an input, which keeps the focus. Shift+Enter breaks a line. */
export function submitOnEnter(submit: () => void): TextInputProps {
  if (Platform.OS !== "web") return { submitBehavior: "submit", onSubmitEditing: submit };
  return {
    onKeyPress(event): void {
      const key = event.nativeEvent as unknown as KeyboardEvent;
      if (key.key !== "Enter" || key.shiftKey || isComposing(key)) return;
      event.preventDefault();
      submit();
    },
  };
}

/** Whether an input method has taken the key. Safari says so only by this code. */
export function isComposing(event: KeyboardEvent): boolean {
  return event.isComposing || event.keyCode === 229;
}

/** Props that run a handler for each key, by `KeyboardEvent.key`. Only the web sends the event. */
export function onKeys(handlers: Partial<Record<string, () => void>>): AccessibilityProps {
  return {
    onKeyDown(event): void {
      const handler = handlers[event.key];
      if (!handler || event.altKey || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) handler();
    },
  };
}
