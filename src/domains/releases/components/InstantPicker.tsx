import type { ReactNode } from "react";

import { setChoice } from "@/store/releaseActions";

import type { Choices } from "../types/fields";
import type { Release } from "../types/release";

import { ChoicePicker } from "./ChoicePicker";

interface InstantPickerProps {
  release: Release;
  field: keyof Choices;
  onPicked?: () => void;
}

/** A picker that saves each pick to the release. */
export function InstantPicker({ release, field, onPicked }: InstantPickerProps): ReactNode {
  const { id } = release;
  return (
    <ChoicePicker
      field={field}
      value={release[field]}
      onPick={(value) => {
        setChoice([id], field, value);
        onPicked?.();
      }}
    />
  );
}
