import { rows } from "@testing/rows";

import { previewOf } from "./preview";

const preview = (fields, ...words) => previewOf(rows({ status: "ship_risk", ...fields })[0], words);

test.each([
  ["ship_risk", "riskNote shipNote followUpNote"],
  ["needs_details", "riskNote shipNote followUpNote"],
  ["draft", "shipNote riskNote followUpNote"],
  ["checked", "shipNote riskNote followUpNote"],
  ["ready", "followUpNote shipNote"],
])("a %s row tries %s", (status, order) => {
  const fields = { status, riskNote: "a", shipNote: "b", followUpNote: "c" };
  for (const note of order.split(" ")) {
    expect(preview(fields).note).toBe(note);
    fields[note] = "- [x] Done\n \n";
  }
  expect(preview(fields)).toBeUndefined();
});

test.each([
  ["- [x] One\n- [ ] Two\n- [ ] Three\nLast", "Two", 2],
  ["שלום\n2027-01-05: 3 crashes left\n- [x] Done\n", "3 crashes left", 0],
  ["- Login\n\n• Sync\n", "Sync", 0],
  ["-5 degrees", "-5 degrees", 0],
])("%j shows %j", (riskNote, text, openSteps) => {
  expect(preview({ riskNote })).toEqual({ note: "riskNote", text, openSteps });
});

test("a match deep in a note shows with its lead-in, on its own line, with no half character", () => {
  const followUpNote = `${"🚀".repeat(50)} login\nnext`;
  expect(preview({ followUpNote }, "release", "login").text).toBe(`…${"🚀".repeat(6)} login`);
});
