import { clip } from "@/utils/text";

import { NOTE_LIMITS, STATUSES, type Status } from "./fields";
import type { Release, ReleaseFields } from "./release";

const COPY_SUFFIX = " (copy)";

export function blankFields(status: Status): ReleaseFields {
  return {
    label: "",
    versionNote: "",
    platformNote: "",
    riskNote: "",
    shipNote: "",
    followUpNote: "",
    priority: "medium",
    checklistState: "not_started",
    status,
  };
}

export function duplicateFields(fields: ReleaseFields): ReleaseFields {
  const label = clip(fields.label, NOTE_LIMITS.label - COPY_SUFFIX.length).trimEnd();
  return { ...fields, label: label + COPY_SUFFIX };
}

export function nextReleaseFields(fields: ReleaseFields, status: Status): ReleaseFields {
  const { label, versionNote, platformNote, priority } = fields;
  return { ...blankFields(status), label, versionNote, platformNote, priority };
}

export function sameFields(a: ReleaseFields, b: ReleaseFields): boolean {
  return (Object.keys(a) as (keyof ReleaseFields)[]).every((name) => a[name] === b[name]);
}

export function newRelease(id: string, fields: ReleaseFields, now: string): Release {
  return { id, ...fields, createdAt: now, updatedAt: now };
}

/** `updatedAt` always increases, even if the clock went back. */
export function revised(release: Release, changes: Partial<ReleaseFields>, now: string): Release {
  const last = release.updatedAt;
  const updatedAt = now > last ? now : new Date(Date.parse(last) + 1).toISOString();
  return { ...release, ...changes, updatedAt };
}

export function statusAfter(status: Status): Status {
  return STATUSES[STATUSES.indexOf(status) + 1] ?? STATUSES[0];
}

export function isReadyButIncomplete({ status, checklistState }: Release): boolean {
  return status === "ready" && checklistState !== "complete";
}
