import { StyleSheet } from "react-native";

import { fontOf } from "./fonts";
import { paragraphOf } from "./paragraph";

const TRANSFORMS = {
  none: (text) => text,
  uppercase: (text) => text.toUpperCase(),
  lowercase: (text) => text.toLowerCase(),
  capitalize: (text) => text.replace(/(^|\s)\S/g, (start) => start.toUpperCase()),
};

/** Flattens nested Text into runs, each in one font and colour. */
function runsOf({ props, children }, fontScale, outer = {}) {
  const style = { ...outer.style, ...StyleSheet.flatten(props.style) };
  const scales = props.allowFontScaling ?? outer.scales ?? true;
  const maxScale = props.maxFontSizeMultiplier ?? outer.maxScale;
  const font = fontOf(style, scales ? Math.min(fontScale, maxScale || Infinity) : 1);
  const { color, backgroundColor, textDecorationLine, textTransform = "none" } = style;

  return (children ?? [""]).flatMap((child) => {
    if (child.type === "Text") return runsOf(child, fontScale, { style, scales, maxScale });
    if (child.type) throw new Error(`The layout test cannot place a ${child.type} inside Text`);
    const text = TRANSFORMS[textTransform](child);
    return { text, font, color, backgroundColor, textDecorationLine };
  });
}

/** Returns a function that sets the words of a host Text in a given width. */
export function textSetter(host, fontScale) {
  return paragraphOf(runsOf(host, fontScale), host.props.numberOfLines ?? 0);
}

/** The same for a TextInput, which shows its placeholder while it is empty. */
export function inputSetter({ props }, fontScale) {
  const { value = props.defaultValue, placeholder = "", placeholderTextColor: color } = props;
  const style = [props.style, !value && { color }];
  const numberOfLines = props.multiline ? props.numberOfLines : 1;
  return textSetter(
    { props: { ...props, style, numberOfLines }, children: [value || placeholder] },
    fontScale
  );
}
