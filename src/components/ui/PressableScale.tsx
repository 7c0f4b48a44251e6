import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { SPRING } from "@/theme/tokens";

import { Touchable, type TouchableProps } from "./Touchable";

interface PressableScaleProps extends TouchableProps {
  /** Places the control in its parent. `style` draws it. */
  containerStyle?: StyleProp<ViewStyle>;
}

/** A control that gives a little under the finger. */
export function PressableScale({ containerStyle, ...rest }: PressableScaleProps): ReactNode {
  const scale = useSharedValue(1);
  const scaled = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[containerStyle, scaled]}>
      <Touchable
        {...rest}
        onPressIn={() => scale.set(withSpring(0.96, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
      />
    </Animated.View>
  );
}
