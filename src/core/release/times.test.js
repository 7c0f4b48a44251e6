import { dayStart, shortTime } from "./times";

test.each([
  [new Date(2027, 0, 6, 0, 0), "00:00"],
  [new Date(2027, 0, 5, 23, 59), "Yesterday"],
  [new Date(2027, 0, 4, 12), "4 Jan"],
  [new Date(2026, 11, 31, 12), "31 Dec 2026"],
  [new Date(2027, 0, 7, 12), "7 Jan"],
])("on 6 January 2027, case %# reads as its short form", (time, words) => {
  expect(shortTime(time.toISOString(), dayStart(new Date(2027, 0, 6, 9).getTime()))).toBe(words);
});
