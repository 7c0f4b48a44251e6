import { flattened, frameOf, layOut } from "./boxes";

/**
 * Lays out what is rendered at `{ width, height, fontScale?, insets? }`. A box is `{ testID, left,
 * top, right, bottom, width, height }`, in points from the screen's corner with nothing scrolled.
 */
export async function layoutAt(size) {
  const roots = await layOut({ fontScale: 1, ...size });
  const all = roots
    .flatMap(flattened)
    .filter(({ props }) => props.testID)
    .map(({ props, left, top, width, height }) => ({
      testID: props.testID,
      ...frameOf(left, top, width, height),
    }));

  return {
    boxes: (pattern) => all.filter(({ testID }) => pattern.test(testID)),
    box(testID) {
      const found = all.filter((box) => box.testID === testID);
      if (found.length !== 1) throw new Error(`${found.length} boxes have the test ID ${testID}`);
      return found[0];
    },
  };
}
