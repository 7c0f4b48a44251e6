import type { ReactNode } from "react";

import { Labelled } from "@/components/ui/Labelled";
import { SegmentedControl, type Segment } from "@/components/ui/SegmentedControl";
import { CHECKLIST_STATES, PRIORITIES, STATUSES, type Choices } from "@/core/release/fields";
import { FIELD_NAMES, VALUE_NAMES } from "@/core/release/names";

import { STATUS_LOOKS } from "./looks";

export const CHOICE_SEGMENTS: { [F in keyof Choices]: Segment<Choices[F]>[] } = {
  status: STATUSES.map((value) => ({ value, name: VALUE_NAMES[value], ...STATUS_LOOKS[value] })),
  checklistState: CHECKLIST_STATES.map((value) => ({ value, name: VALUE_NAMES[value] })),
  priority: PRIORITIES.map((value) => ({ value, name: VALUE_NAMES[value] })),
};

interface ChoicePickerProps<F extends keyof Choices> {
  field: F;
  value?: Choices[F];
  onPick: (value: Choices[F]) => void;
}

export function ChoicePicker<F extends keyof Choices>({
  field,
  value,
  onPick,
}: ChoicePickerProps<F>): ReactNode {
  return (
    <Labelled label={FIELD_NAMES[field]}>
      <SegmentedControl
        label={FIELD_NAMES[field]}
        segments={CHOICE_SEGMENTS[field]}
        value={value}
        onPick={onPick}
        testIDPrefix={`pick-${field}`}
      />
    </Labelled>
  );
}
