import * as fc from "fast-check";

import { CHECKLIST_STATES, PRIORITIES, STATUSES } from "@/core/release/fields";

/** Short text from the characters that trouble CSV, search and length limits. */
export const awkwardText = fc.string({
  unit: fc.constantFrom(..."aB \u00e9ßİ星ا🚀\"',;\t\r\n=+-@＝\0", "e\u0301"),
});

// Few enough times that rows tie.
const time = fc.nat(5).map((day) => new Date(Date.UTC(2026, 0, 1 + day)).toISOString());

export const anyRelease = fc.record(
  {
    id: fc.uuid(),
    label: awkwardText.filter((text) => text.trim() !== ""),
    versionNote: awkwardText,
    platformNote: awkwardText,
    riskNote: awkwardText,
    shipNote: awkwardText,
    followUpNote: awkwardText,
    priority: fc.constantFrom(...PRIORITIES),
    checklistState: fc.constantFrom(...CHECKLIST_STATES),
    status: fc.constantFrom(...STATUSES),
    createdAt: time,
    updatedAt: time,
  },
  { noNullPrototype: true }
);

export const anyReleases = fc.uniqueArray(anyRelease, { selector: (row) => row.id });

export const check = (...parts) => fc.assert(fc.property(...parts));
