import { parse } from "csv-parse/sync";
import * as fc from "fast-check";

import notebook from "../../../../testing/fixtures/notebook.json";

import { toCsv } from "./csv";

const text = fc.string({ unit: fc.constantFrom(...'a é星🚀",;\t\r\n=+-@＝\0') });

test.each([
  ["comma", ","],
  ["semicolon", ";"],
])("a parser reads %s CSV back, with no formula", (name, delimiter) => {
  fc.assert(
    fc.property(text, (riskNote) => {
      const [, record] = parse(toCsv([{ ...notebook[0], riskNote }], name), { delimiter });
      expect(record).toHaveLength(11);
      expect(record[3].replace(/^'/, "")).toBe(riskNote.replaceAll("\0", ""));
      expect(record[3]).not.toMatch(/^\s*[=+\-@＝]/);
    }),
    { seed: 1 }
  );
});
