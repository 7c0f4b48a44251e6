import { ConsecutiveNumbers } from "@shopify/flash-list/dist/recyclerview/helpers/ConsecutiveNumbers";
import { RenderStackManager } from "@shopify/flash-list/dist/recyclerview/RenderStackManager";
import * as fc from "fast-check";

const anyView = fc.record({
  ids: fc.shuffledSubarray([..."abcdefghijkl"], { minLength: 1 }),
  scrolled: fc.nat(),
});

test("however the data and the scroll change, no cell repeats a row or outlives the data", () => {
  const holdsOnlyTrueCells = (views) => {
    const cells = new RenderStackManager();
    for (const { ids, scrolled } of views) {
      const first = scrolled % ids.length;
      const drawn = new ConsecutiveNumbers(first, Math.min(first + 3, ids.length - 1));
      cells.sync(
        (index) => ids[index],
        () => "row",
        drawn,
        ids.length
      );

      const indices = [...cells.getRenderStack().values()].map(({ index }) => index);
      expect(new Set(indices).size).toBe(indices.length);
      expect(Math.max(...indices)).toBeLessThan(ids.length);
      expect(indices).toEqual(expect.arrayContaining(drawn.toArray()));
    }
  };
  fc.assert(fc.property(fc.array(anyView), holdsOnlyTrueCells), { numRuns: 1000 });
});
