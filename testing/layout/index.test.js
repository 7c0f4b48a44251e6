import { FlashList } from "@shopify/flash-list";
import { render } from "@testing-library/react-native";
import { Text, TextInput, useWindowDimensions, View } from "react-native";
import { SafeAreaProvider, useSafeAreaInsets } from "react-native-safe-area-context";

import { layoutAt } from ".";

const PHONE = { width: 320, height: 568 };
/** The width of each of Roboto's digits at size 10. */
const DIGIT = 5.62;
const SMALL = { alignSelf: "flex-start", fontSize: 10, lineHeight: 20 };

async function boxOf(tree, size) {
  render(tree);
  return (await layoutAt({ ...PHONE, ...size })).box("it");
}

const words = ({ style, ...props }) => <Text testID="it" style={[SMALL, style]} {...props} />;

test.each([
  ["scaled text", { children: "00" }, 4 * DIGIT],
  ["text that does not scale", { children: "00", allowFontScaling: false }, 2 * DIGIT],
  ["text with a largest scale", { children: "00", maxFontSizeMultiplier: 1.5 }, 3 * DIGIT],
  ["spaced text", { children: "00", style: { letterSpacing: 1 } }, 4 * DIGIT + 4],
  ["nested text", { children: <Text style={{ fontSize: 20 }}>00</Text> }, 8 * DIGIT],
  ["Japanese", { children: "家計簿" }, 60],
])("measures %s", async (_, props, width) => {
  expect((await boxOf(words(props), { fontScale: 2 })).width).toBeCloseTo(width, 0);
});

test.each([
  ["between words", { children: "000 000 000" }, 3],
  ["inside a long word", { children: "0000000" }, 2],
  ["at line ends", { children: "0\n\n0" }, 3],
  ["no further than numberOfLines", { children: "000 000 000", numberOfLines: 2 }, 2],
])("breaks text %s", async (_, props, lines) => {
  const { height } = await boxOf(words({ ...props, style: { width: 6.2 * DIGIT } }));
  expect(height).toBe(lines * SMALL.lineHeight);
});

test.each([
  ["0\n0", 40],
  ["0\n0\n0\n0", 50],
])("a multiline input with %j grows to %d", async (value, height) => {
  const input = (
    <TextInput testID="it" multiline value={value} style={[SMALL, { maxHeight: 50 }]} />
  );
  expect(await boxOf(input)).toMatchObject({ height });
});

test("components render again for the new window and safe area", async () => {
  function Half() {
    const style = { width: useWindowDimensions().width / 2, top: useSafeAreaInsets().top };
    return <View testID="it" style={style} />;
  }
  const tree = (
    <SafeAreaProvider>
      <Half />
    </SafeAreaProvider>
  );
  expect(await boxOf(tree, { insets: { top: 24 } })).toMatchObject({ width: 160, top: 24 });
});

test("a list's cells are stacked at their real sizes", async () => {
  const renderItem = ({ item }) => <View testID={`row-${item}`} style={{ height: item }} />;
  render(<FlashList data={[30, 50]} renderItem={renderItem} />);
  expect((await layoutAt(PHONE)).boxes(/^row-/)).toMatchObject([
    { top: 0, bottom: 30, width: 320 },
    { top: 30, bottom: 80, width: 320 },
  ]);
});

test("an unknown style is refused", async () => {
  await expect(boxOf(<View style={{ float: "left" }} />)).rejects.toThrow('the style "float"');
});
