import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Entry } from "@/core/view/filter";
import { getState } from "@/store/state";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";

import { useRowOrder } from "../hooks/useRowOrder";

import { RecycledEntries } from "./RecycledEntries";
import { SwipeArea } from "./row/SwipeArea";

/** About what the title bar and the controls take, until the list has been measured. */
const ABOVE_LIST = 170;

/** The list's frame. It stays as it is while the entries change, and so does its gesture. */
export function ReleaseList(): ReactNode {
  const listRef = useRef<FlashListRef<Entry>>(null);
  const windowHeight = useWindowDimensions().height;
  const [height, setHeight] = useState(windowHeight - ABOVE_LIST);
  useRowOrder(listRef);

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <SwipeArea entryAt={(y) => entryAt(listRef.current, y)}>
        <RecycledEntries listRef={listRef} height={height} />
      </SwipeArea>
    </View>
  );
}

/** The entry at a distance from the top of the list's frame. */
function entryAt(list: FlashListRef<Entry> | null, y: number): Entry | undefined {
  const entries = list?.props.data;
  if (!entries?.length || !list) return undefined;
  const scrolled = list.getAbsoluteLastScrollOffset();
  const isOnPinnedHeader = getState().settings.isGrouped && y < MIN_TOUCH_SIZE;
  if (isOnPinnedHeader) return undefined;

  const { startIndex, endIndex } = list.computeVisibleIndices();
  for (let index = startIndex; index <= endIndex; index++) {
    const layout = list.getLayout(index);
    if (layout && scrolled + y < layout.y + layout.height) return entries[index];
  }
  return undefined;
}

const styles = StyleSheet.create({ area: { flex: 1 } });
