import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const FONT_SCALES = [1, 1.3, 2];
const DEVICES = [
  { width: 320, height: 568, insets: { top: 20 } },
  { width: 360, height: 740, insets: { top: 24, bottom: 24 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 844, height: 390, insets: { right: 47, bottom: 21, left: 47 } },
  { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
];

export const SIZES = FONT_SCALES.flatMap((fontScale) =>
  DEVICES.map((device) => ({ ...device, fontScale }))
);

export const sizeName = ({ width, height, fontScale }) => `${width}x${height}@${fontScale}`;

/** Changes the window, as the system does on a rotation or a new text size. */
export function setWindow({ width, height, fontScale }) {
  const window = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window, screen: window });
}

/** Gives what is rendered a new window and safe area. No time passes, so a toast stays. */
export async function resize(size) {
  const frame = { x: 0, y: 0, width: size.width, height: size.height };
  const nativeEvent = { frame, insets: { ...NO_INSETS, ...size.insets } };
  const providers = screen.UNSAFE_root.findAllByType("RNCSafeAreaProvider", { deep: false });
  await act(async () => {
    setWindow(size);
    for (const { props } of providers) props.onInsetsChange({ nativeEvent });
  });
}

const original = { window: Dimensions.get("window"), screen: Dimensions.get("screen") };

// One test's size must not reach the next.
beforeEach(() => Dimensions.set(original));
