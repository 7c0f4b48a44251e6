import { fireEvent } from "expo-router/testing-library";
import { ReducedMotionManager } from "react-native-reanimated/lib/module/ReducedMotion";

import { find, launch, screen, wait } from "./app";
import { rows } from "./rows";

// The router's test tools replace Reanimated with a mock that never moves anything.
jest.dontMock("react-native-reanimated");

function sheetDrop() {
  const [sheet] = screen.UNSAFE_root.findAll(({ props }) => props.jestAnimatedStyle);
  return sheet.props.jestAnimatedStyle.value.transform[0].translateY;
}

test.each([
  ["is in its place at once under reduced motion", true],
  ["rises otherwise", false],
])("a sheet %s", async (_, isReduced) => {
  await launch(rows({}));
  // This holds what Reanimated read from the phone's settings as it loaded.
  ReducedMotionManager.setEnabled(isReduced);
  fireEvent.press(find("row-status-r0"));
  await wait(40);
  expect(sheetDrop() === 0).toBe(isReduced);
  await wait(200);
  expect(sheetDrop()).toBe(0);
});
