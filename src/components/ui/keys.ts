import type { AccessibilityProps } from "react-native";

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
