import type { Damage } from "@/core/notebook/notebook";
import { localDay } from "@/core/release/times";
import type { SharedFile } from "@/services/sharing";
import { deviceBackend } from "@/services/storage/backend";
import { readCorruptCopies } from "@/services/storage/corruptCopies";

import { commit } from "./commit";
import { share } from "./exportActions";
import { dropCorruptCopies, skipCorruptCopy } from "./persistence";
import { getState, setState } from "./state";

export function dismissDamage(): void {
  setState({ damage: null });
}

/** Shares the text that this launch could not read. */
export function shareRawText({ rawText }: Damage): Promise<void> {
  return share(() => rawFile(rawText));
}

export function shareCorruptCopies(): Promise<void> {
  return share(async () => rawFile(await readCorruptCopies(deviceBackend)));
}

export function deleteCorruptCopies(): void {
  dropCorruptCopies();
  if (!getState().isCopyPending) dismissDamage();
  commit({}, { title: "Damaged text removed" });
}

export function goOnWithoutCopy(): void {
  skipCorruptCopy();
  commit({ damage: null }, { title: "Changes saved" });
}

function rawFile(text: string): SharedFile {
  return { name: `damaged-releases-${localDay(Date.now())}.txt`, text, mimeType: "text/plain" };
}
