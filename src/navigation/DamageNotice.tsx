import type { ReactNode } from "react";

import { Notice } from "@/components/feedback/Notice";
import { copyRawText } from "@/store/exportActions";
import { dismissDamage } from "@/store/persistence";
import { useNotebook } from "@/store/state";
import { counted } from "@/utils/text";

export function DamageNotice(): ReactNode {
  const damage = useNotebook((state) => state.damage);
  const hasSaveFailed = useNotebook((state) => state.hasSaveFailed);
  if (!damage) return null;

  const rows =
    damage.keptRows > 0
      ? `Recovered ${counted(damage.keptRows, "release")}.`
      : "The list starts empty.";
  const original = hasSaveFailed
    ? "The original text is not replaced until a copy of it is stored."
    : "A copy of the original text is kept on this device.";
  return (
    <Notice
      tone="warning"
      title={`${damage.keptRows > 0 ? "Some" : "Your"} saved releases could not be read`}
      detail={`${rows} ${original}`}
      actions={[
        { title: "Copy raw text", onPress: () => void copyRawText(damage.rawText) },
        { title: "Dismiss", onPress: dismissDamage },
      ]}
    />
  );
}
