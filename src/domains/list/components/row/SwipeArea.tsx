import { createContext, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue, withSpring, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Entry } from "@/core/view/filter";
import { isSection } from "@/core/view/sections";
import { SPRING } from "@/theme/tokens";

import { cycleStatus, holdPlaces, setSwipedRow } from "../../store/actions";
import { useList } from "../../store/state";

/** How far a row stands open to show Delete. */
export const DELETE_WIDTH = 96;
const COMMIT_DISTANCE = 64;
const SLOP = 12;

/** How far the swiped row is from its place. */
export const SwipeOffset = createContext<SharedValue<number> | null>(null);

interface SwipeAreaProps {
  entryAt: (y: number) => Entry | undefined;
  children: ReactNode;
}

/** One gesture for the whole list, so that a row costs nothing until it is swiped. */
export function SwipeArea({ entryAt, children }: SwipeAreaProps): ReactNode {
  const isEnabled = useList((state) => state.selectedIds === null);
  const offset = useSharedValue(0);
  const origin = useSharedValue(0);
  const isOpen = useSharedValue(false);

  const begin = (y: number): void => {
    const entry = entryAt(y);
    const id = entry && !isSection(entry) ? entry.id : null;
    const { swipedId, heldEntries } = useList.getState();
    origin.set(isOpen.get() && id === swipedId ? -DELETE_WIDTH : 0);
    if (heldEntries) holdPlaces();
    setSwipedRow(id);
  };

  const finish = (translation: number): void => {
    const { swipedId } = useList.getState();
    const wasOpen = origin.get() < 0;
    const distance = origin.get() + translation;
    const staysOpen = distance < -DELETE_WIDTH / 2;
    isOpen.set(staysOpen);
    origin.set(0);
    if (swipedId && !wasOpen && distance > COMMIT_DISTANCE) cycleStatus(swipedId);
    offset.set(
      withSpring(staysOpen ? -DELETE_WIDTH : 0, SPRING, (hasSettled) => {
        if (hasSettled && !staysOpen) scheduleOnRN(setSwipedRow, null);
      })
    );
  };

  const pan = Gesture.Pan()
    .withTestId("row-swipe")
    .enabled(isEnabled)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(({ y }) => {
      offset.set(0);
      scheduleOnRN(begin, y);
    })
    .onUpdate(({ translationX }) => offset.set(origin.get() + translationX))
    .onEnd(({ translationX }, isComplete) => scheduleOnRN(finish, isComplete ? translationX : 0));

  return (
    <SwipeOffset value={offset}>
      <GestureDetector gesture={pan} touchAction="pan-y" enableContextMenu>
        <View collapsable={false} style={styles.area}>
          {children}
        </View>
      </GestureDetector>
    </SwipeOffset>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
