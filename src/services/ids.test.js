import { newId } from "./ids";

const UUID = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

test("ids are version 4 UUIDs that do not repeat", () => {
  const ids = Array.from({ length: 1000 }, newId);
  expect(ids.filter((id) => !UUID.test(id))).toEqual([]);
  expect(new Set(ids).size).toBe(1000);
});
