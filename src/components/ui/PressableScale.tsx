import { useState, type ReactNode } from "react";
import { Animated, type StyleProp, type ViewStyle } from "react-native";

import { DRIVER, prefersReducedMotion } from "./motion";
import { Touchable, type TouchableProps } from "./Touchable";

interface PressableScaleProps extends TouchableProps {
  /** Places the control in its parent. `style` draws it. */
  placement?: StyleProp<ViewStyle>;
}

/** A control that gives a little under the finger. */
export function PressableScale({ placement, ...rest }: PressableScaleProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue: number): void => {
    if (prefersReducedMotion()) return;
    Animated.spring(scale, { toValue, speed: 40, ...DRIVER }).start();
  };
  return (
    <Animated.View style={[placement, { transform: [{ scale }] }]}>
      <Touchable {...rest} onPressIn={() => springTo(0.96)} onPressOut={() => springTo(1)} />
    </Animated.View>
  );
}
