import { useRef, useState } from "react";

import type { LongNote } from "@/core/release/fields";
import type { Release } from "@/core/release/release";
import { useLeaveGuard } from "@/navigation/useLeaveGuard";
import { addLine } from "@/store/releaseActions";
import { counted } from "@/utils/text";

export interface LineComposer {
  text: string;
  error: string | undefined;
  hasText: boolean;
  isAsking: boolean;
  type: (text: string) => void;
  add: (field: LongNote) => void;
  /** Asks first if there is text. */
  requestClose: () => void;
  close: () => void;
  keepEditing: () => void;
}

/** The text of a line that is being added to one of the release's long notes. */
export function useLineComposer(release: Release, onClose: () => void): LineComposer {
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const [isAsking, setIsAsking] = useState(false);
  // State arrives a render too late for a second tap.
  const isAdded = useRef(false);
  const hasText = text.trim() !== "";

  useLeaveGuard(hasText, isAdded, () => setIsAsking(true));

  return {
    text,
    error,
    hasText,
    isAsking,
    type: (typed) => {
      setText(typed);
      setError(undefined);
    },
    add: (field) => {
      if (!hasText || isAdded.current) return;
      const line = addLine(release, field, text);
      if (line.kind === "tooLong") {
        const room = counted(line.room, "more character");
        return setError(`This line does not fit. The note has room for ${room}.`);
      }
      isAdded.current = true;
      onClose();
    },
    requestClose: () => (hasText ? setIsAsking(true) : onClose()),
    close: onClose,
    keepEditing: () => setIsAsking(false),
  };
}
