import { rows } from "@testing/rows";

import { firstScreenful } from "./screenful";

test("a screenful is more rows when they are short, and never more than there are", () => {
  const short = rows(...Array(20).fill({ versionNote: "", platformNote: "" }));
  const tall = rows(...Array(20).fill({ status: "ship_risk", riskNote: "Login fails" }));
  expect(firstScreenful(short, 600)).toEqual(short.slice(0, 7));
  expect(firstScreenful(tall, 600)).toEqual(tall.slice(0, 5));
  expect(firstScreenful(tall.slice(0, 2), 600)).toEqual(tall.slice(0, 2));
});
