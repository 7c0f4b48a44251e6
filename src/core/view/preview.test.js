import { rows } from "@testing/rows";

import { previewOf } from "./preview";

const preview = (fields, needle = "") =>
  previewOf(rows({ status: "ship_risk", ...fields })[0], needle);

test("short lines of a risk note are joined, without their bullets", () => {
  expect(preview({ riskNote: "- Login\n\n• Sync\n" })).toBe("Login · Sync");
});

test("the latest line of a long risk note is the one that shows", () => {
  expect(preview({ riskNote: `${"old ".repeat(30)}\nNewest` })).toBe("Newest");
});

test("a match deep in a note shows with its lead-in, and no half character", () => {
  const passage = preview({ followUpNote: `${"🚀".repeat(50)} login\nnext` }, "login");
  expect(passage).toBe(`Follow-up note: …${"🚀".repeat(12)} login next`);
});
