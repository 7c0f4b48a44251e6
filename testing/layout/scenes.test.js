import { SCENES } from "../scenes";

import { describeFault } from "./faults";
import { savePage } from "./picture";
import { sizeName } from "./sizes";
import { survey, TEXT } from "./survey";

// `npm run layouts` sets this to the folder for its pictures.
const FOLDER = process.env.LAYOUT_PAGES;

test.each(Object.keys(SCENES))(`%s fits every size with ${TEXT} text`, async (name) => {
  const layouts = await survey(SCENES[name]);
  if (FOLDER) savePage(`${FOLDER}/${name}.${TEXT}.html`, layouts);

  const messages = layouts.flatMap(({ size, faults }) =>
    faults.map((fault) => `${name} ${sizeName(size)} ${describeFault(fault)}`)
  );
  expect(messages).toEqual([]);
});
