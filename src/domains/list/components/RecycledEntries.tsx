import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import type { ReactNode, RefObject } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Entry } from "@/core/view/filter";
import { isSection } from "@/core/view/sections";
import { useToday } from "@/domains/releases";
import { useRoutes } from "@/navigation/useRoutes";

import { useListPosition } from "../hooks/useListPosition";
import { useStagedEntries } from "../hooks/useStagedEntries";
import { setSwipedRow } from "../store/actions";

import { EmptyList } from "./EmptyList";
import { GroupHeader } from "./GroupHeader";
import { ReleaseRow } from "./row/ReleaseRow";

/** Lets the last row scroll clear of the add button. */
const END_SPACE = 88;
const DRAW_DISTANCE = 200;
// Measures the first rows in one pass, not two at a time.
const FIRST_DRAW = { initialDrawBatchSize: 8 };
// With FlashList's default, a re-sort or a cleared search follows the old top row down the list.
const STAY_AT_OFFSET = { disabled: true };

const keyOf = (entry: Entry): string => entry.id;
const typeOf = (entry: Entry): string => (isSection(entry) ? "section" : "row");

interface RecycledEntriesProps {
  listRef: RefObject<FlashListRef<Entry> | null>;
  height: number;
}

export function RecycledEntries({ listRef, height }: RecycledEntriesProps): ReactNode {
  const entries = useStagedEntries(height);
  const { pinned, onScroll, foldPinned } = useListPosition(listRef, entries);
  const { openRelease } = useRoutes();
  const { bottom } = useSafeAreaInsets();
  const today = useToday();

  const renderItem: ListRenderItem<Entry> = ({ item }) =>
    isSection(item) ? (
      <GroupHeader section={item} />
    ) : (
      <ReleaseRow release={item} today={today} onOpen={openRelease} />
    );

  return (
    <>
      <FlashList
        ref={listRef}
        data={entries}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        overrideProps={FIRST_DRAW}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        ListEmptyComponent={EmptyList}
        contentContainerStyle={{ paddingBottom: bottom + END_SPACE }}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        onScrollBeginDrag={() => setSwipedRow(null)}
        testID="release-list"
      />
      {pinned && (
        <View style={styles.pinned}>
          <GroupHeader section={pinned} onFold={foldPinned} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pinned: { position: "absolute", top: 0, left: 0, right: 0 } });
