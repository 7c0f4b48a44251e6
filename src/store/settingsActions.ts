import type { Settings } from "@/core/notebook/settings";

import { save } from "./persistence";
import { setState } from "./state";
import { raiseToast } from "./toasts";

export function changeSettings(changes: Partial<Settings>): void {
  setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  void save().then((isSaved) => {
    if (!isSaved) raiseToast({ tone: "danger", title: "Could not save" });
  });
}
