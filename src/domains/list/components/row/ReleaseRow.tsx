import { memo, type ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { recordPress } from "@/components/ui/DoubleTapGuard";
import type { Release } from "@/core/release/release";
import { selectHighlight } from "@/store/selectors";
import { useNotebook } from "@/store/state";
import { centeredColumn, spacing } from "@/theme/tokens";

import { toggleSelected } from "../../store/actions";
import { useList } from "../../store/state";

import { RowCard } from "./RowCard";
import { SwipeLayer } from "./SwipeLayer";

interface ReleaseRowProps {
  release: Release;
  today: number;
  onOpen: (id: string) => void;
}

export const ReleaseRow = memo(function ReleaseRow({
  release,
  today,
  onOpen,
}: ReleaseRowProps): ReactNode {
  const { id } = release;
  const needle = useNotebook((state) => selectHighlight(state, release));
  const isSelected = useList((state) => state.selectedIds?.has(id));
  const isSwiped = useList((state) => state.swipedId === id);
  const press = (): void => (isSelected === undefined ? onOpen(id) : toggleSelected(id));
  const card = { release, today, needle, isSelected, onPress: press };

  // A control may not hold another, so assistive technology meets the title and the badge instead.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={(event) => {
        recordPress(event);
        // Letting go of a swipe is a click, to a mouse.
        if (!isSwiped) press();
      }}
      onLongPress={() => toggleSelected(id)}
      testID={`release-row-${id}`}
      style={({ pressed }) => [styles.row, pressed && !isSwiped && styles.pressed]}
    >
      <RowCard {...card} isHidden={isSwiped} />
      {isSwiped && (
        <SwipeLayer release={release}>
          <RowCard {...card} isStandIn />
        </SwipeLayer>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...centeredColumn,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    overflow: "hidden",
    userSelect: "none",
    // Browsers would otherwise keep a sideways drag for themselves.
    touchAction: "pan-y pinch-zoom",
  },
  pressed: { opacity: 0.7 },
});
