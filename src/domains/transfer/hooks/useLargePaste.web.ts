import { useEffect } from "react";

/** Takes a paste of more than `maxLength` before the browser spends seconds laying it out. */
export function useLargePaste(maxLength: number, onPaste: (text: string) => void): void {
  useEffect(() => {
    const intercept = (event: ClipboardEvent): void => {
      const text = event.clipboardData?.getData("text/plain") ?? "";
      if (text.length <= maxLength) return;
      event.preventDefault();
      onPaste(text);
    };
    document.addEventListener("paste", intercept);
    return () => document.removeEventListener("paste", intercept);
  }, [maxLength, onPaste]);
}
