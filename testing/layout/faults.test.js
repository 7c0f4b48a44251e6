import { render } from "@testing-library/react-native";
import { Modal, Pressable, ScrollView, StyleSheet, Switch, Text, View } from "react-native";

import { layOut } from "./boxes";
import { describeFault, faultsIn } from "./faults";

function Control({ id = "a", title = "Go", hitSlop, children, ...style }) {
  return (
    <Pressable testID={id} hitSlop={hitSlop} style={{ width: 100, minHeight: 44, ...style }}>
      {children ?? <Text>{title}</Text>}
    </Pressable>
  );
}

const Box = ({ children, ...style }) => <View style={style}>{children}</View>;

async function faultsOf(tree) {
  render(tree);
  const roots = await layOut({ width: 320, height: 568, fontScale: 1 });
  return roots.flatMap(faultsIn).map(describeFault);
}

test.each([
  [
    "outside: a (100x44 at 0,0) is 20 past the right of its container (80x44 at 0,0)",
    () => (
      <Box width={80}>
        <Box width={100}>
          <Control />
        </Box>
      </Box>
    ),
  ],
  [
    "outside: a (100x44 at 0,550) is 26 past the bottom of the screen",
    () => <Control marginTop={550} />,
  ],
  [
    "overlapping: b covers 100x14 of a",
    () => (
      <>
        <Control />
        <Control id="b" position="absolute" top={30} />
      </>
    ),
  ],
  [
    "stretched: a is 568 tall and needs 44",
    // A browser leaves this one 44 tall.
    () => (
      <Box flex={1} alignItems="center">
        <Box>
          <Control flexGrow={1} />
        </Box>
      </Box>
    ),
  ],
  [
    "small: a has a touch target of 110x34",
    () => (
      <Box paddingVertical={2}>
        <Control minHeight={30} hitSlop={10} />
      </Box>
    ),
  ],
  ["small: a has a touch target of", () => <Switch testID="a" />],
  [
    "is 10 past the bottom of its container (320x10 at 0,0)",
    () => (
      <Box height={10}>
        <Text style={{ lineHeight: 20 }}>Go</Text>
      </Box>
    ),
  ],
  [
    'split: a breaks a word after "selec"',
    () => (
      <Box width={35}>
        <Text testID="a">40 selected</Text>
      </Box>
    ),
  ],
  [
    "squeezed: a shows 28 of its content's 300",
    () => (
      <>
        <Box height={540} />
        <ScrollView testID="a">
          <Box height={300} />
        </ScrollView>
      </>
    ),
  ],
])("reports %s", async (message, Tree) => {
  expect(await faultsOf(<Tree />)).toEqual([expect.stringContaining(message)]);
});

test.each([
  [
    "a control that scrolls into view",
    () => (
      <ScrollView>
        <Control marginTop={900} />
      </ScrollView>
    ),
  ],
  [
    "a button that floats over what scrolls",
    () => (
      <>
        <ScrollView>
          <Control />
        </ScrollView>
        <Control position="absolute" top={0} />
      </>
    ),
  ],
  [
    "a control inside a pressable row",
    () => (
      <Control>
        <Control />
      </Control>
    ),
  ],
  [
    "a switch inside a pressable row",
    () => (
      <Control>
        <Switch />
      </Control>
    ),
  ],
  [
    "an action under a tall row",
    () => (
      <Box>
        <Box {...StyleSheet.absoluteFill}>
          <Control flex={1} />
        </Box>
        <Control height={200} />
      </Box>
    ),
  ],
  [
    "a dialog and its backdrop over a screen",
    () => (
      <>
        <Control />
        <Modal>
          <Pressable style={StyleSheet.absoluteFill} />
          <Control />
        </Modal>
      </>
    ),
  ],
  [
    "a control as tall as its neighbour",
    () => (
      <Box flexDirection="row">
        <Control />
        <Control title={"Line\n".repeat(8)} />
      </Box>
    ),
  ],
  [
    "a hit slop with room",
    () => (
      <Box padding={8}>
        <Control minHeight={30} hitSlop={8} />
      </Box>
    ),
  ],
])("allows %s", async (_, Tree) => {
  expect(await faultsOf(<Tree />)).toEqual([]);
});
