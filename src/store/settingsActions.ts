import type { Settings } from "@/core/notebook/settings";

import { save } from "./persistence";
import { setState } from "./state";

export function changeSettings(changes: Partial<Settings>): void {
  setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  void save();
}
